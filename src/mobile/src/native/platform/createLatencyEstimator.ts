import type {
  NativeRoutingState,
  Spec,
} from '@/native/specs/NativeAudioSession'

const MAX_ATTEMPT_COUNT = 3
const RETRY_DELAY_MS = 1000
const MIN_SAMPLE_COUNT = 5

/** The median, because single timestamps are far off while a stream settles or is late. */
function estimateLatencyMs(samplesMs: number[]): number | null {
  const sorted = samplesMs
    .filter((sampleMs) => sampleMs > 0)
    .sort((first, second) => first - second)
  if (sorted.length < MIN_SAMPLE_COUNT) return null
  return sorted[Math.floor(sorted.length / 2)] ?? null
}

/**
 * Measures the latency of routes for which the system reports none. Each time a route becomes
 * current it gets `MAX_ATTEMPT_COUNT` attempts, and only a success is cached.
 */
export function createLatencyEstimator(
  nativeModule: Pick<Spec, 'sampleLatency' | 'getRoutingState'>,
  onMeasured: (state: NativeRoutingState) => void
) {
  const latencyMsByRouteId = new Map<string, number>()
  let currentRouteId: string | null = null
  let attemptCount = 0
  let isMeasuring = false

  /** Resolves to false if the platform did not attempt the measurement. */
  async function measureRoute(routeId: string): Promise<boolean> {
    const samplesMs = await nativeModule.sampleLatency()
    if (!samplesMs) return false
    const latencyMs = estimateLatencyMs(samplesMs)
    // The output can have moved before its event arrives.
    const state = await nativeModule.getRoutingState()
    if (latencyMs !== null && state.currentRoute.id === routeId) {
      latencyMsByRouteId.set(routeId, latencyMs)
      onMeasured(state)
    }
    return true
  }

  async function measureIfNeeded() {
    const routeId = currentRouteId
    if (routeId === null || latencyMsByRouteId.has(routeId)) return
    if (isMeasuring || attemptCount >= MAX_ATTEMPT_COUNT) return
    isMeasuring = true
    // The track cannot be created while a route is being torn down.
    const wasAttempted = await measureRoute(routeId).catch(() => true)
    isMeasuring = false
    if (!wasAttempted) return
    if (routeId === currentRouteId) attemptCount++
    setTimeout(measureIfNeeded, RETRY_DELAY_MS)
  }

  return {
    /** Returns null, and starts a measurement, if the latency of the current route is unknown. */
    requestLatencyMs(routeId: string): number | null {
      if (routeId !== currentRouteId) attemptCount = 0
      currentRouteId = routeId
      void measureIfNeeded()
      return latencyMsByRouteId.get(routeId) ?? null
    },
  }
}
