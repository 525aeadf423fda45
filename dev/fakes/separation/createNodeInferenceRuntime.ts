import * as onnxRuntime from 'onnxruntime-web'
import type { InferenceRuntime } from '@/services/InferenceRuntime'
import { createWasmInferenceRuntime } from './createWasmInferenceRuntime'
import type { ModelKind } from './modelRoutes'
import { readModel } from './readModel'

export function createNodeInferenceRuntime(kind: ModelKind): InferenceRuntime {
  return createWasmInferenceRuntime(onnxRuntime, (stem) =>
    readModel(kind, stem)
  )
}
