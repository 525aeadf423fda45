import pTimeout from 'p-timeout'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { StreamingTrack } from '@/services/StreamingLibrary'
import { getProviderFailure, PROVIDER_TIMEOUT_MS } from './getProviderFailure'

const PAGE_SIZE = 25

export type StreamingBlocker =
  'undetermined' | 'denied' | 'unsubscribed' | 'offline' | 'failed'

interface BrowserState {
  blocker: StreamingBlocker | null
  isLoading: boolean
  query: string
  tracks: StreamingTrack[]
  /** Null after the last page. */
  nextOffset: number | null
}

export function createStreamingBrowser({
  services: { streamingLibrary, appLifecycle },
  core,
}: CoreContext) {
  const store = createStore<BrowserState>(() => ({
    blocker: null,
    isLoading: true,
    query: '',
    tracks: [],
    nextOffset: null,
  }))
  let lastRequestId = 0

  async function fetchPage(
    offset: number,
    previousTracks: StreamingTrack[]
  ): Promise<Partial<BrowserState>> {
    const query = store.getState().query.trim()
    const permission = await streamingLibrary.getPermission()
    if (permission !== 'granted') return { blocker: permission }
    if (!(await streamingLibrary.hasSubscription())) {
      return { blocker: 'unsubscribed' }
    }
    const page = await pTimeout(
      streamingLibrary.findTracks(query, { offset, limit: PAGE_SIZE }),
      { milliseconds: PROVIDER_TIMEOUT_MS }
    )
    // A catalogue that changes between two requests can repeat a track.
    const tracksById = new Map(
      [...previousTracks, ...page].map((track) => [track.id, track])
    )
    return {
      blocker: null,
      tracks: [...tracksById.values()],
      nextOffset: page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    }
  }

  /** Only the newest request changes the store. */
  async function runRequest(request: () => Promise<Partial<BrowserState>>) {
    const requestId = ++lastRequestId
    store.setState({ isLoading: true })
    const changes = await request().catch((error): Partial<BrowserState> => {
      if (getProviderFailure(error) === 'offline') return { blocker: 'offline' }
      core.reportError('streaming', 'read-failed', error)
      return { blocker: 'failed' }
    })
    if (requestId === lastRequestId) {
      store.setState({ ...changes, isLoading: false })
    }
  }

  const reloadTracks = (precondition?: Promise<unknown>) =>
    runRequest(async () => {
      await precondition
      return fetchPage(0, [])
    })

  // The user may have granted the permission or subscribed in another app.
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    const { blocker, isLoading } = store.getState()
    if (isForeground && blocker && !isLoading) void reloadTracks()
  })

  return {
    store,
    reloadTracks: () => reloadTracks(),
    searchTracks(query: string) {
      store.setState({ query })
      return reloadTracks()
    },
    async loadNextPage() {
      const { isLoading, nextOffset, tracks } = store.getState()
      if (isLoading || nextOffset === null) return
      await runRequest(() => fetchPage(nextOffset, tracks))
    },
    requestPermission: () => reloadTracks(streamingLibrary.requestPermission()),
    openSubscriptionOffer: () =>
      reloadTracks(streamingLibrary.openSubscriptionOffer()),
  }
}
