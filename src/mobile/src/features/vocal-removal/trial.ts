import { z } from 'zod'
import type { Core } from '@/features/core/createCore'
import type { StoredFormat } from '@/features/core/storedFormat'

const FREE_REMOVAL_LIMIT = 3

const trialSchema = z.object({
  vocalRemovalsUsed: z.int().min(0),
  /** Written with the counter, so that a launch after a kill cannot charge a job twice. */
  chargedJobIds: z.array(z.string()),
})

const trialFormat: StoredFormat<typeof trialSchema> = {
  key: 'trial',
  schema: trialSchema,
  defaults: { vocalRemovalsUsed: 0, chargedJobIds: [] },
  migrations: [(data) => ({ ...data, chargedJobIds: [] })],
}

export async function openTrial(core: Core) {
  const store = await core.openStore(trialFormat)
  const isCharged = (jobId: string) =>
    store.getState().chargedJobIds.includes(jobId)

  return {
    isCharged,
    getRemainingCount: () =>
      FREE_REMOVAL_LIMIT - store.getState().vocalRemovalsUsed,

    /** Uses one credit for each `jobId`. Resolves to whether the counter was written. */
    async chargeJob(jobId: string): Promise<boolean> {
      // An earlier write of this charge may have failed.
      if (isCharged(jobId)) return store.updateState({})
      const { vocalRemovalsUsed, chargedJobIds } = store.getState()
      return store.updateState({
        vocalRemovalsUsed: vocalRemovalsUsed + 1,
        chargedJobIds: [...chargedJobIds, jobId],
      })
    },
  }
}
