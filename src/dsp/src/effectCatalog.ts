/** The DSP module selects an effect by its index in this array plus one; 0 is no effect. */
export const EFFECTS = [
  { id: 'echo', tier: 'free', defaultIntensity: 50 },
  { id: 'reverb', tier: 'free', defaultIntensity: 50 },
  { id: 'monster', tier: 'free', defaultIntensity: 70 },
  { id: 'underwater', tier: 'free', defaultIntensity: 70 },
  { id: 'baby-voice', tier: 'free', defaultIntensity: 70 },
  { id: 'auto-tune', tier: 'free', defaultIntensity: 80 },
  { id: 'robot', tier: 'pro', defaultIntensity: 80 },
  { id: 'chipmunk', tier: 'pro', defaultIntensity: 75 },
  { id: 'deep', tier: 'pro', defaultIntensity: 42 },
  { id: 'girl', tier: 'pro', defaultIntensity: 75 },
  { id: 'megaphone', tier: 'pro', defaultIntensity: 70 },
  { id: 'telephone', tier: 'pro', defaultIntensity: 80 },
  { id: 'old-radio', tier: 'pro', defaultIntensity: 70 },
  { id: '8-bit-retro', tier: 'pro', defaultIntensity: 70 },
  { id: 'fighter-pilot', tier: 'pro', defaultIntensity: 80 },
] as const

export type EffectDefinition = (typeof EFFECTS)[number]
export type EffectId = EffectDefinition['id']

export const EFFECT_IDS = EFFECTS.map((effect) => effect.id)

export const DEFAULT_INTENSITIES = Object.fromEntries(
  EFFECTS.map((effect) => [effect.id, effect.defaultIntensity])
) as Record<EffectId, number>
