import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativeTrack = {
  id: string
  title: string
  artist: string
}

export interface Spec extends TurboModule {
  hasSubscription(): Promise<boolean>
  openSubscriptionOffer(): Promise<void>
  /** @param limit At most 25, the page size limit of the Apple Music catalogue. */
  findTracks(
    query: string,
    offset: number,
    limit: number
  ): Promise<NativeTrack[]>
  /** Resolves to the duration in milliseconds. */
  loadTrack(trackId: string): Promise<number>
  play(): Promise<void>
  pause(): Promise<void>
  seek(positionMs: number): Promise<void>
  unloadTrack(): Promise<void>
  /** Has no effect on iOS, where MusicKit has no volume control. */
  setGain(gain: number): void

  /** The position in milliseconds. */
  readonly onProgress: CodegenTypes.EventEmitter<number>
  readonly onPlayingChanged: CodegenTypes.EventEmitter<boolean>
  readonly onEnded: CodegenTypes.EventEmitter<void>
  /** The error message. */
  readonly onFailed: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('BelterStreamingLibrary')
