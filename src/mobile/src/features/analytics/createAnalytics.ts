import { analyticsEventSchema } from '@belter/api-schema'
import uuid from 'react-native-uuid'
import type { CoreContext } from '@/features/core/createCore'
import type { StorageErrorCode } from '@/features/core/openPersistedStore'
import type { EffectsFeature } from '@/features/effects/createEffects'
import type { SessionFeature } from '@/features/session/createSession'
import type { Settings } from '@/features/settings/createSettings'
import { createEventUploader } from './createEventUploader'
import { openEventQueue } from './openEventQueue'
import { type EventPayload, subscribeToUsage } from './subscribeToUsage'

/** Sends usage events and error reports while the opt-out is off. */
export async function createAnalytics(
  context: CoreContext & {
    settings: Settings
    session: SessionFeature
    effects: EffectsFeature
  }
): Promise<void> {
  const { services, core, settings } = context
  const { crashReporter } = services
  const { backendUrl, platform, appVersion } = services.config
  const isOptedOut = () => settings.getState().analyticsOptOut

  // Not `core.reportError`: a failed write of the queue would queue an event, and so recurse.
  function captureQueueError(code: StorageErrorCode, error: unknown) {
    crashReporter.captureError(error, { feature: 'storage', code })
  }

  // Started ahead of the queue, so that it receives the queue's loading errors.
  if (!isOptedOut()) crashReporter.start()
  const queue = await openEventQueue(
    services.keyValueStorage,
    captureQueueError
  )
  const uploader = backendUrl
    ? createEventUploader(services, backendUrl, queue)
    : null

  function trackEvent(payload: EventPayload) {
    if (!uploader) return
    // The backend would refuse the whole batch for one invalid event.
    const { data: event, error } = analyticsEventSchema.safeParse({
      ...payload,
      id: uuid.v4(),
      occurredAtMs: Date.now(),
      platform,
      appVersion,
    })
    if (error) return captureQueueError('invalid-data', error)
    queue.addEvent(event)
    // The engine's status events end with the session, and in the background no timer follows.
    if (event.type === 'session-ended') uploader.flushBatches()
  }

  let unsubscribeUsage: (() => void) | undefined
  function applyOptOut() {
    if (isOptedOut()) {
      crashReporter.stop()
      unsubscribeUsage?.()
      queue.removeAllEvents()
      uploader?.cancelUploads()
    } else {
      crashReporter.start()
      unsubscribeUsage = subscribeToUsage(context, trackEvent)
      uploader?.flushBatches()
    }
  }

  applyOptOut()
  settings.subscribe(({ analyticsOptOut }, previous) => {
    if (analyticsOptOut !== previous.analyticsOptOut) applyOptOut()
  })
  core.setErrorHandler(({ feature, code, error }) => {
    if (isOptedOut()) return
    crashReporter.captureError(error, { feature, code })
    trackEvent({ type: 'feature-error', feature, code })
  })
}
