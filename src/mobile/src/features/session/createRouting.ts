import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'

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

  let appliedMicPattern: ReturnType<typeof getMicPattern> = null
  function applyMicPattern() {
    if (getMicPattern() === appliedMicPattern) return
    appliedMicPattern = getMicPattern()
    audioRouting.setMicPattern(appliedMicPattern).catch((error) => {
      reportRoutingError(error, t('volume.patternFailed'))
      void settings.updateState({ micPattern: null })
    })
  }

  applyMicPattern()
  settings.subscribe(applyMicPattern)
  store.subscribe(applyMicPattern)
  audioRouting.events.on('changed', (state) => store.setState(state))
  // A suspended app receives no route events.
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    if (!isForeground) return
    audioRouting.getState().then(store.setState, reportRoutingError)
  })

  return {
    store,
    getMicPattern,
    /** False while the system has switched the output and its event is still to come. */
    async isRouteCurrent() {
      const { currentRoute } = await audioRouting.getState()
      return currentRoute.id === store.getState().currentRoute.id
    },
    showRoutePicker: () =>
      audioRouting
        .showRoutePicker()
        .catch((error) => reportRoutingError(error, t('output.pickerFailed'))),
  }
}
