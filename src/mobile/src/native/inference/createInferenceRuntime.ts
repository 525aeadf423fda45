import { Platform } from 'react-native'
import {
  CachesDirectoryPath,
  copyFileAssets,
  exists,
  MainBundlePath,
  unlink,
} from 'react-native-fs'
import type {
  InferenceRuntime,
  InferenceSession,
  Stem,
} from '@/services/InferenceRuntime'
import { createOnnxSession } from './createOnnxSession'

/** Set by BelterSeparationModel.podspec and separation-model.gradle. */
const BUNDLED_MODEL_DIRECTORY = 'separation-model'

export function createInferenceRuntime(): InferenceRuntime {
  return {
    createSession: (model) =>
      typeof model === 'string' ? loadBundledModel(model) : loadModel(model),
  }
}

async function loadModel(
  model: string | Uint8Array
): Promise<InferenceSession> {
  // The import loads the native library, which would delay every app launch.
  return createOnnxSession(await import('onnxruntime-react-native'), model)
}

async function loadBundledModel(stem: Stem): Promise<InferenceSession> {
  const resourcePath = `${BUNDLED_MODEL_DIRECTORY}/${stem}.onnx`
  if (Platform.OS === 'ios') {
    return loadModel(`${MainBundlePath}/${resourcePath}`)
  }
  // An Android asset has no file path. The session keeps the weights in memory, so the copy is
  // needed only while it loads.
  const temporaryPath = `${CachesDirectoryPath}/${stem}.onnx`
  try {
    await copyFileAssets(resourcePath, temporaryPath)
    return await loadModel(temporaryPath)
  } finally {
    if (await exists(temporaryPath)) await unlink(temporaryPath)
  }
}
