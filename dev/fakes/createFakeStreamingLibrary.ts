import { createStore } from 'zustand'
import type { PermissionStatus } from '@/services/Permissions'
import {
  OFFLINE_ERROR_CODE,
  type StreamingLibrary,
} from '@/services/StreamingLibrary'
import { createFakePlayer } from './createFakePlayer'

const TRACK_DURATION_MS = 180_000

export const FAKE_TRACKS = [
  'Amazing Grace',
  'Auld Lang Syne',
  'Danny Boy',
  'Greensleeves',
  'House of the Rising Sun',
  'La Bamba',
  'Scarborough Fair',
  'Wellerman',
].map((title, index) => ({
  id: `track-${index}`,
  title,
  artist: 'Traditional',
}))

/** Like Apple Music, it has no volume control. Its tracks are silent. */
export function createFakeStreamingLibrary() {
  const store = createStore(() => ({
    permission: 'undetermined' as PermissionStatus,
    hasSubscription: true,
    isOnline: true,
  }))

  function assertOnline() {
    if (store.getState().isOnline) return
    throw Object.assign(new Error('fake streaming library: isOnline=false'), {
      code: OFFLINE_ERROR_CODE,
    })
  }

  const player = createFakePlayer(() => {
    assertOnline()
    return TRACK_DURATION_MS
  })

  const library: StreamingLibrary = {
    player,
    setGain: null,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' })
      }
      return store.getState().permission
    },
    hasSubscription: async () => store.getState().hasSubscription,
    openSubscriptionOffer: async () =>
      store.setState({ hasSubscription: true }),
    async findTracks(query, { offset, limit }) {
      assertOnline()
      return FAKE_TRACKS.filter(({ title, artist }) =>
        `${title} ${artist}`.toLowerCase().includes(query.toLowerCase())
      ).slice(offset, offset + limit)
    },
  }

  return { ...library, player, store }
}
