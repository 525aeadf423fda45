import type { PermissionStatus } from './Permissions'
import type { Player } from './Player'

export interface StreamingTrack {
  /** The provider's catalogue id. */
  id: string
  title: string
  artist: string
}

/** `code` of an error with which a method rejects when the provider is unreachable. */
export const OFFLINE_ERROR_CODE = 'offline'

/** Apple Music on iOS, and the device's MediaStore on Android. */
export interface StreamingLibrary {
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  hasSubscription(): Promise<boolean>
  openSubscriptionOffer(): Promise<void>
  /** An empty `query` browses the user's library. Returns at most `limit` tracks from `offset`. */
  findTracks(
    query: string,
    page: { offset: number; limit: number }
  ): Promise<StreamingTrack[]>
  /** Plays outside the audio graph, so it is neither recorded nor in the feedback reference. */
  player: Player
  /** Sets the player's linear gain, 0–1. Null where the provider has no volume control. */
  setGain: ((gain: number) => void) | null
}
