import { expect, it } from 'vitest'
import { runWithCleanup } from './runWithCleanup'

it("runs every cleanup, newest first, and rejects with the task's error", async () => {
  const closedNames: string[] = []
  const result = runWithCleanup(async (deferCleanup) => {
    for (const name of ['reader', 'writer']) {
      deferCleanup(async () => {
        closedNames.push(name)
        throw new Error(`${name} failed`)
      })
    }
    throw new Error('task failed')
  })
  await expect(result).rejects.toThrow('task failed')
  expect(closedNames).toEqual(['writer', 'reader'])
})
