import { z } from 'zod'
import type { StoredFormat } from '@/features/core/storedFormat'

export const FREE_REMOVAL_LIMIT = 3

const trialSchema = z.object({ vocalRemovalsUsed: z.int().min(0) })

export const trialFormat: StoredFormat<typeof trialSchema> = {
  key: 'trial',
  schema: trialSchema,
  defaults: { vocalRemovalsUsed: 0 },
}
