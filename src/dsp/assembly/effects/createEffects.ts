import { Effect } from './Effect'

/** In the order of `EFFECTS` in src/effectCatalog.ts. */
export function createEffects(sampleRate: f32): (Effect | null)[] {
  assert(sampleRate > 0)
  return []
}
