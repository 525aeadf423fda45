import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

/** The fields after `status` are meaningful only if it is "ok". */
export type FileProbe = {
  status: 'ok' | 'protected' | 'not-audio' | 'unsupported-codec'
  extension: string
  durationMs: number
}

export type FileLoudness = {
  integratedLufs: number | null
  peak: number
}

/**
 * Implemented in C++ by cpp/modules/AudioCodecModule. Paths are absolute. Each UnsafeObject is an
 * ArrayBuffer, for which codegen has no type. PCM is float32: the left channel and then the right.
 */
export interface Spec extends TurboModule {
  probeFile(path: string): Promise<FileProbe>
  measureLoudness(path: string): Promise<FileLoudness>

  /** Resolves to fewer than `byteCount` bytes at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    byteCount: CodegenTypes.Int32
  ): Promise<CodegenTypes.UnsafeObject>
  /** Creates the file if it is missing. */
  writeBytes(
    path: string,
    offset: number,
    bytes: CodegenTypes.UnsafeObject
  ): Promise<void>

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
