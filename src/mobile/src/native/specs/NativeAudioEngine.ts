import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type PlayerProgress = {
  playerIndex: CodegenTypes.Int32
  positionMs: number
}

export type PlayerFailure = {
  playerIndex: CodegenTypes.Int32
  message: string
}

/**
 * Implemented in C++ by cpp/modules/AudioEngineModule; cpp/engine/LiveEngine.h describes the
 * methods and events. Paths are absolute.
 */
export interface Spec extends TurboModule {
  setParameter(id: CodegenTypes.Int32, value: number): void
  getMeasurement(id: CodegenTypes.Int32): number
  getRouteMuteGeneration(): number
  clearRouteMute(generation: CodegenTypes.Int32): void

  openOutput(sampleRate: CodegenTypes.Int32): Promise<void>
  openMic(
    sampleRate: CodegenTypes.Int32,
    inputDeviceId: CodegenTypes.Int32
  ): Promise<void>
  closeMic(): Promise<void>
  setInputShared(isShared: boolean): Promise<void>
  restartStreams(
    sampleRate: CodegenTypes.Int32,
    inputDeviceId: CodegenTypes.Int32
  ): Promise<void>
  /** Resolves to whether the output is closed. */
  closeIdleOutput(): Promise<boolean>

  /** Resolves to the duration in milliseconds. */
  loadPlayer(
    playerIndex: CodegenTypes.Int32,
    path: string,
    gain: number
  ): Promise<number>
  startPlayer(playerIndex: CodegenTypes.Int32): Promise<void>
  pausePlayer(playerIndex: CodegenTypes.Int32): Promise<void>
  seekPlayer(playerIndex: CodegenTypes.Int32, positionMs: number): Promise<void>
  unloadPlayer(playerIndex: CodegenTypes.Int32): Promise<void>

  startRecording(path: string): Promise<void>
  stopRecording(): Promise<void>
  recoverRecording(path: string): Promise<boolean>

  readonly onStatus: CodegenTypes.EventEmitter<void>
  readonly onFailure: CodegenTypes.EventEmitter<string>
  readonly onIdle: CodegenTypes.EventEmitter<void>
  readonly onStreamsRestarted: CodegenTypes.EventEmitter<void>
  readonly onPlayerProgress: CodegenTypes.EventEmitter<PlayerProgress>
  /** The value is the player's index. */
  readonly onPlayerEnd: CodegenTypes.EventEmitter<number>
  readonly onPlayerFailure: CodegenTypes.EventEmitter<PlayerFailure>
  /** The value is true if the cause is a full disk. */
  readonly onRecordingAborted: CodegenTypes.EventEmitter<boolean>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterAudioEngineCxx')
