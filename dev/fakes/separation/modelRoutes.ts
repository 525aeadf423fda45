import type { Stem } from '@/services/InferenceRuntime'

export type ModelKind = 'spleeter' | 'generated'

/** Responds with the `ModelKind` as plain text. */
export const MODEL_KIND_ROUTE = '/separation-model/kind'

export function getModelRoute(stem: Stem): string {
  return `/separation-model/${stem}.onnx`
}
