import { EFFECT_IDS } from '@belter/dsp'
import { z } from 'zod'
import type { StoredFormat } from '@/features/core/storedFormat'
import { MIC_PATTERNS } from '@/services/AudioRouting'

export const MAX_GUIDE_VOCAL_LEVEL = 30

const percentSchema = z.int().min(0).max(100)

export const activeEffectIdSchema = z.enum([...EFFECT_IDS, 'none'])
export type ActiveEffectId = z.infer<typeof activeEffectIdSchema>

const speakerLevelsSchema = z.object({
  speakerKey: z.string(),
  micGain: percentSchema,
  masterVolume: percentSchema,
})

// A field with `default` may be absent from valid stored data.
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
  voiceCleanup: z.boolean().default(true),
  /** The most recent is first. */
  recentEffectIds: z.array(z.enum(EFFECT_IDS)).default([]),
  /** The most recent is first. */
  speakerLevels: z.array(speakerLevelsSchema).default([]),
})

export type SettingsState = z.infer<typeof settingsSchema>

export const settingsFormat: StoredFormat<typeof settingsSchema> = {
  key: 'settings',
  schema: settingsSchema,
  defaults: settingsSchema.parse({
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
  } satisfies z.input<typeof settingsSchema>),
  // An unreadable value may have held an opt-out.
  recoveryDefaults: { analyticsOptOut: true },
}
