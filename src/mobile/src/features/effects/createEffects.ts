import { DEFAULT_INTENSITIES, EFFECTS, type EffectId } from '@belter/dsp'
import { createStore } from 'zustand'
import type { BillingFeature } from '@/features/billing/createBilling'
import type { CoreContext } from '@/features/core/createCore'
import type { Settings } from '@/features/settings/createSettings'
import type { ActiveEffectId } from '@/features/settings/settingsFormat'

function isPaidEffect(effectId: ActiveEffectId): boolean {
  return EFFECTS.some(({ id, tier }) => id === effectId && tier === 'pro')
}

export function createEffects({
  services: { audioEngine },
  settings,
  billing,
}: CoreContext & { settings: Settings; billing: BillingFeature }) {
  /**
   * The saved effect is kept while it is locked, so that it returns when a subscription that had
   * only expired in the cache turns out to be renewed.
   */
  function evaluateEffects() {
    const { activeEffectId, effectIntensities } = settings.getState()
    const isLocked =
      isPaidEffect(activeEffectId) && !billing.store.getState().isPro
    return {
      activeEffectId: isLocked ? ('none' as const) : activeEffectId,
      intensities: { ...DEFAULT_INTENSITIES, ...effectIntensities },
    }
  }

  const store = createStore(evaluateEffects)

  function applyEffect() {
    const state = evaluateEffects()
    const effectId = state.activeEffectId
    audioEngine.setParameters({
      effectId,
      effectIntensity: effectId === 'none' ? 0 : state.intensities[effectId],
    })
    store.setState(state)
  }

  applyEffect()
  settings.subscribe(applyEffect)
  billing.store.subscribe(applyEffect)

  const requireEffect = (effectId: ActiveEffectId) =>
    !isPaidEffect(effectId) || billing.requirePro()

  return {
    store,
    selectEffect(effectId: ActiveEffectId) {
      if (!requireEffect(effectId)) return
      void settings.updateState({ activeEffectId: effectId })
    },
    /** Also selects the effect. */
    setIntensity(effectId: EffectId, intensity: number) {
      if (!requireEffect(effectId)) return
      const { effectIntensities } = settings.getState()
      void settings.updateState({
        activeEffectId: effectId,
        effectIntensities: { ...effectIntensities, [effectId]: intensity },
      })
    },
  }
}

export type EffectsFeature = ReturnType<typeof createEffects>
