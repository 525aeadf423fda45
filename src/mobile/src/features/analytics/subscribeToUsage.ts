import {
  type AnalyticsEvent,
  MAX_SESSION_DURATION_MS,
} from '@belter/api-schema'
import type { EffectId } from '@belter/dsp'
import type { EffectsFeature } from '@/features/effects/createEffects'
import type { SessionFeature } from '@/features/session/createSession'
import type { Session } from '@/features/session/reduceSession'

type OmitCommonFields<Event> = Event extends unknown
  ? Omit<Event, Exclude<keyof AnalyticsEvent, 'type'>>
  : never
export type EventPayload = OmitCommonFields<AnalyticsEvent>

/** A mic that is open only for a preview or the speaker test does not count as a session. */
function getStartTimeMs({ startedAtMs, isTaskOnly }: Session): number | null {
  return isTaskOnly ? null : startedAtMs
}

/**
 * Reports each session that starts from now on, its length, and once per session each effect that
 * was active while live. Returns the function that unsubscribes.
 */
export function subscribeToUsage(
  { session, effects }: { session: SessionFeature; effects: EffectsFeature },
  trackEvent: (payload: EventPayload) => void
): () => void {
  let trackedSession: { startedAtMs: number; effectIds: Set<EffectId> } | null =
    null

  function trackActiveEffect() {
    const effectId = effects.store.getState().activeEffectId
    if (!trackedSession || !session.isLive()) return
    if (effectId === 'none' || trackedSession.effectIds.has(effectId)) return
    trackedSession.effectIds.add(effectId)
    trackEvent({ type: 'effect-used', effectId })
  }

  const unsubscribeEffects = effects.store.subscribe(trackActiveEffect)
  const unsubscribeSession = session.store.subscribe((current, previous) => {
    const startedAtMs = getStartTimeMs(current)
    if (startedAtMs !== null && getStartTimeMs(previous) === null) {
      trackedSession = { startedAtMs, effectIds: new Set() }
      trackEvent({ type: 'session-started' })
    } else if (startedAtMs === null && trackedSession) {
      // The system clock can change during a session.
      const elapsedMs = Math.max(Date.now() - trackedSession.startedAtMs, 0)
      trackedSession = null
      trackEvent({
        type: 'session-ended',
        durationMs: Math.min(elapsedMs, MAX_SESSION_DURATION_MS),
      })
    }
    trackActiveEffect()
  })

  return () => {
    unsubscribeEffects()
    unsubscribeSession()
  }
}
