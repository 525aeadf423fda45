import { EFFECT_IDS } from '@belter/dsp'
import { z } from 'zod'
import type { StoredFormat } from '@/features/core/storedFormat'
import { MIC_PATTERNS } from '@/services/AudioRouting'

export const MAX_GUIDE_VOCAL_LEVEL = 30

const percentSchema = z.int().min(0).max(100)

export const activeEffectIdSchema = z.enum([...EFFECT_IDS, 'none'])
export type ActiveEffectId = z.infer<typeof activeEffectIdSchema>

const settingsSchema = z.object({
  micGain: percentSchema,
  musicVolume: percentSchema,
  masterVolume: percentSchema,
  micPattern: z.enum(MIC_PATTERNS).nullable(),
  activeEffectId: activeEffectIdSchema,
  /** An effect without an entry has its default intensity. */
  effectIntensities: z.partialRecord(z.enum(EFFECT_IDS), percentSchema),
  guideVocalLevel: z.int().min(0).max(MAX_GUIDE_VOCAL_LEVEL),
  keepAwake: z.boolean(),
  feedbackWarning: z.boolean(),
  analyticsOptOut: z.boolean(),
  onboardingDone: z.boolean(),
})

export type SettingsState = z.infer<typeof settingsSchema>

export const settingsFormat: StoredFormat<typeof settingsSchema> = {
  key: 'settings',
  schema: settingsSchema,
  defaults: {
    micGain: 80,
    musicVolume: 60,
    masterVolume: 90,
    micPattern: null,
    activeEffectId: 'none',
    effectIntensities: {},
    guideVocalLevel: 15,
    keepAwake: true,
    feedbackWarning: true,
    analyticsOptOut: false,
    onboardingDone: false,
  },
  // An unreadable value may have held an opt-out.
  recoveryDefaults: { analyticsOptOut: true },
}
