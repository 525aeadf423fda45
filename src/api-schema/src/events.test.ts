import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { EFFECT_IDS } from '../../dsp/src/effectCatalog'
import {
  effectIdSchema,
  ERROR_CODES,
  eventBatchSchema,
  FEATURE_NAMES,
  MAX_BATCH_EVENT_COUNT,
  MAX_REQUEST_BYTES,
} from './events'

function findLongest(values: readonly string[]) {
  return values.toSorted((first, second) => second.length - first.length)[0]
}

test('the effect ids equal those of the DSP catalog', () => {
  expect(effectIdSchema.options).toEqual(EFFECT_IDS)
})

// The app splits its queue by event count only.
test('a full batch of the largest event fits the request size limit', () => {
  const batch = eventBatchSchema.parse({
    events: Array.from({ length: MAX_BATCH_EVENT_COUNT }, () => ({
      id: randomUUID(),
      occurredAtMs: Date.UTC(2099, 0, 1),
      platform: 'android',
      appVersion: '9999.9999.9999',
      type: 'feature-error',
      feature: findLongest(FEATURE_NAMES),
      code: findLongest(ERROR_CODES),
    })),
  })
  expect(JSON.stringify(batch).length).toBeLessThanOrEqual(MAX_REQUEST_BYTES)
})
