import type { EffectId } from '@belter/dsp'
import type { BillingFeature } from '@/features/billing/createBilling'
import { t } from '@/i18n'
import type { RepeatContext, RepeatFeature } from './createRepeat'

export function getPreviewEffectId(state: {
  requestedEffectId: EffectId | null
}): EffectId {
  return state.requestedEffectId ?? 'robot'
}

/**
 * Plays a phrase through a paid effect without the entitlement. It sets only `previewEffectId`,
 * which the DSP module never applies to the live mic or the recording.
 */
export function createPreview(
  {
    services: { audioEngine, appLifecycle },
    core,
    session,
    effects,
    billing,
  }: RepeatContext & { billing: BillingFeature },
  repeat: RepeatFeature
) {
  let phraseNumber = 0
  let isOpen = false

  const stopPreview = () => session.endTask('preview')

  function applyEffect() {
    const state = effects.store.getState()
    const previewEffectId = getPreviewEffectId(state)
    audioEngine.setParameters({
      previewEffectId,
      previewEffectIntensity: state.intensities[previewEffectId],
    })
  }

  /** The chosen effect outlasts the Upgrade screen only for a purchase that is outstanding. */
  function releaseRequestedEffect() {
    if (isOpen || billing.purchase.store.getState().outstanding) return
    if (!billing.store.getState().isPro) effects.setRequestedEffect(null)
  }

  applyEffect()
  effects.store.subscribe(applyEffect)
  billing.purchase.store.subscribe(releaseRequestedEffect)
  appLifecycle.events.on('foregroundChanged', (isForeground) => {
    // Android's permission prompt backgrounds the app while the mic is starting.
    if (!isForeground && session.isLive()) stopPreview()
  })

  return {
    stopPreview,

    /** Returns the function to call when the screen closes. */
    openPreview() {
      isOpen = true
      return () => {
        isOpen = false
        stopPreview()
        releaseRequestedEffect()
      }
    },

    async capturePhrase() {
      audioEngine.setParameters({ phraseNumber: ++phraseNumber })
      if (await session.startTask('preview')) return
      const { errorCause } = session.store.getState()
      if (errorCause) core.toasts.showToast(t(`session.errors.${errorCause}`))
    },

    selectEffect(effectId: EffectId) {
      effects.setRequestedEffect(effectId)
      repeat.replayPhrase()
    },
  }
}
