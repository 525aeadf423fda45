import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/** The fields after `status` are meaningful only if it is "ok". An absent tag is empty. */
export type FileProbe = {
  status: 'ok' | 'protected' | 'not-audio' | 'unsupported-codec'
  extension: string
  durationMs: number
  title: string
  artist: string
}

/**
 * Implemented in C++ by cpp/modules/AudioCodecModule. Paths are absolute. PCM is an ArrayBuffer,
 * for which codegen has no type, of float32 samples: the left channel and then the right.
 */
export interface Spec extends TurboModule {
  probeFile(path: string): Promise<FileProbe>

  /** Resolves to a handle. */
  openReader(path: string): Promise<number>
  readFrames(
    handle: CodegenTypes.Int32,
    frameCount: CodegenTypes.Int32
  ): Promise<CodegenTypes.UnsafeObject>
  closeReader(handle: CodegenTypes.Int32): Promise<void>

  /** Resolves to a handle. */
  openWriter(path: string): Promise<number>
  writeFrames(
    handle: CodegenTypes.Int32,
    pcm: CodegenTypes.UnsafeObject
  ): Promise<void>
  closeWriter(handle: CodegenTypes.Int32): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterAudioCodecCxx')
