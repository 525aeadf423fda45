import pLimit from 'p-limit'
import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import type { MicPattern } from '@/services/AudioRouting'

/** The output route and the pickup pattern. */
export async function createRouting({
  services: { audioRouting, appLifecycle },
  core,
  settings,
}: CoreContext & { settings: Settings }) {
  const initialState = await audioRouting.getState()
  const store = createStore(() => initialState)

  function reportRoutingError(error: unknown, message?: string) {
    core.reportError('session', 'routing-failed', error)
    if (message) core.toasts.showToast(message)
  }

  /** A pattern saved on another device, and restored from its backup, may not exist here. */
  function getMicPattern() {
    const { micPattern } = settings.getState()
    return store.getState().micPatterns.find((id) => id === micPattern) ?? null
  }

  const enqueuePatternChange = pLimit(1)
  let requestedPattern: MicPattern | null = null
  let acceptedPattern: MicPattern | null = null

  function applyMicPattern() {
    const pattern = getMicPattern()
    if (pattern === requestedPattern) return
    requestedPattern = pattern
    enqueuePatternChange(async () => {
      await audioRouting.setMicPattern(pattern)
      acceptedPattern = pattern
    }).catch((error) => {
      reportRoutingError(error, t('volume.patternFailed'))
      if (pattern !== requestedPattern) return
      void settings.updateState({ micPattern: acceptedPattern })
    })
  }

  /** A result that overlaps another update can be older or newer than it, so the read is repeated. */
  async function refreshState(): Promise<void> {
    const previousState = store.getState()
    const state = await audioRouting.getState()
    if (store.getState() !== previousState) return refreshState()
    store.setState(state)
  }

  applyMicPattern()
  settings.subscribe(applyMicPattern)
  store.subscribe(applyMicPattern)
  audioRouting.events.on('changed', (state) => store.setState(state))
  // A suspended app receives no route events.
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (isForeground) refreshState().catch(reportRoutingError)
  })

  return {
    store,
    getMicPattern,
    refreshState,
    /** False while the system has switched the output and its event is still to come. */
    async isRouteCurrent() {
      const { currentRoute } = await audioRouting.getState()
      return currentRoute.id === store.getState().currentRoute.id
    },
    showRoutePicker: () =>
      audioRouting
        .showRoutePicker()
        .catch((error) => reportRoutingError(error, t('output.pickerFailed'))),
    async openCastSettings() {
      try {
        if (await audioRouting.openCastSettings()) return
        core.toasts.showToast(t('session.cast.unavailable'))
      } catch (error) {
        reportRoutingError(error, t('session.cast.failed'))
      }
    },
  }
}

export type Routing = Awaited<ReturnType<typeof createRouting>>
