import { DEFAULT_INTENSITIES, EFFECT_IDS, type EffectId } from '@belter/dsp'
import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import type { BillingFeature } from '@/features/billing/createBilling'
import type { Settings } from '@/features/settings/createSettings'
import type {
  ActiveEffectId,
  SettingsState,
} from '@/features/settings/settingsFormat'
import { createPitchMode, type PitchModeContext } from './createPitchMode'
import { addRecentEffect, isPaidEffect } from './effectRules'

export function createEffects(
  context: PitchModeContext & { settings: Settings; billing: BillingFeature }
) {
  const { services, settings, billing } = context
  const events = createNanoEvents<{
    /** Also emitted if the effect was already active. */
    effectSelected(): void
  }>()

  const isLocked = (effectId: ActiveEffectId) =>
    isPaidEffect(effectId) && !billing.store.getState().isPro

  function evaluateEffects() {
    const { activeEffectId, effectIntensities, recentEffectIds } =
      settings.getState()
    const recentIds = addRecentEffect(recentEffectIds, activeEffectId)
    return {
      activeEffectId: isLocked(activeEffectId) ? 'none' : activeEffectId,
      intensities: { ...DEFAULT_INTENSITIES, ...effectIntensities },
      /** In catalog order, so that selecting one of them moves none. */
      recentEffectIds: EFFECT_IDS.filter((id) => recentIds.includes(id)),
    }
  }

  const store = createStore(() => ({
    ...evaluateEffects(),
    isStayInTune: false,
    /** The locked effect that the user chose last. It becomes active with the entitlement. */
    requestedEffectId: null as EffectId | null,
  }))
  const { setStayInTune } = createPitchMode(context, (isStayInTune) =>
    store.setState({ isStayInTune })
  )

  function applyEffect() {
    const state = evaluateEffects()
    const effectId = state.activeEffectId
    services.audioEngine.setParameters({
      effectId,
      effectIntensity: effectId === 'none' ? 0 : state.intensities[effectId],
      isVoiceCleanupEnabled: settings.getState().voiceCleanup,
    })
    store.setState(state)
  }

  function setRequestedEffect(requestedEffectId: EffectId | null) {
    store.setState({ requestedEffectId })
  }

  /** Returns false, and asks for the Upgrade screen, if `effectId` is locked. */
  function activateEffect(
    effectId: ActiveEffectId,
    changes?: Partial<SettingsState>
  ): boolean {
    if (effectId !== 'none' && isLocked(effectId)) {
      setRequestedEffect(effectId)
      return billing.requirePro()
    }
    setRequestedEffect(null)
    const { recentEffectIds } = settings.getState()
    void settings.updateState({
      ...changes,
      activeEffectId: effectId,
      recentEffectIds: addRecentEffect(recentEffectIds, effectId),
    })
    return true
  }

  /**
   * A locked effect stays saved until the store confirms the lapse, so that it returns when a
   * subscription that had only expired in the cache turns out to be renewed.
   */
  function applyEntitlement() {
    const { isPro } = billing.store.getState()
    const { isConfirmedFree } = billing.accountStore.getState()
    const { requestedEffectId } = store.getState()
    if (isPro && requestedEffectId) activateEffect(requestedEffectId)
    if (isConfirmedFree && isPaidEffect(settings.getState().activeEffectId)) {
      void settings.updateState({ activeEffectId: 'none' })
    }
    applyEffect()
  }

  applyEntitlement()
  settings.subscribe(applyEffect)
  billing.store.subscribe(applyEntitlement)

  return {
    store,
    events,
    setStayInTune,
    setRequestedEffect,
    selectEffect(effectId: ActiveEffectId) {
      if (activateEffect(effectId)) events.emit('effectSelected')
    },
    /** Also selects the effect. */
    setIntensity(effectId: EffectId, intensity: number) {
      const { effectIntensities } = settings.getState()
      activateEffect(effectId, {
        effectIntensities: { ...effectIntensities, [effectId]: intensity },
      })
    },
  }
}

export type EffectsFeature = ReturnType<typeof createEffects>
