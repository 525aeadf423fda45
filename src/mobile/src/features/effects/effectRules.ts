import { EFFECTS, type EffectId } from '@belter/dsp'
import type { ActiveEffectId } from '@/features/settings/settingsFormat'

/** These fill the recent effects until the user has chosen as many. The last is replaced first. */
const INITIAL_RECENT_EFFECT_IDS: EffectId[] = [
  'monster',
  'baby-voice',
  'reverb',
  'robot',
  'chipmunk',
]

export const PAID_EFFECT_IDS: EffectId[] = EFFECTS.filter(
  ({ tier }) => tier === 'pro'
).map(({ id }) => id)

export function isPaidEffect(effectId: ActiveEffectId): boolean {
  return effectId !== 'none' && PAID_EFFECT_IDS.includes(effectId)
}

/** Returns five effects, the most recent first. */
export function addRecentEffect(
  recentEffectIds: EffectId[],
  effectId: ActiveEffectId
): EffectId[] {
  return [
    ...new Set([effectId, ...recentEffectIds, ...INITIAL_RECENT_EFFECT_IDS]),
  ]
    .filter((id) => id !== 'none')
    .slice(0, INITIAL_RECENT_EFFECT_IDS.length)
}
