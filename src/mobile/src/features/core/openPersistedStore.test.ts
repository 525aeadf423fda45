import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { z } from 'zod'
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices'
import { openPersistedStore } from './openPersistedStore'

const format = {
  key: 'state',
  schema: z.object({
    volume: z.int(),
    records: z.array(z.object({ id: z.string() })),
  }),
  defaults: { volume: 50, records: [] },
}

async function openStore(
  rawValue?: string,
  { migrations = [], storageOverrides = {} } = {}
) {
  const values = new Map(rawValue === undefined ? [] : [['state', rawValue]])
  const storage = {
    ...createFakeServices(values).keyValueStorage,
    ...storageOverrides,
  }
  const errorCodes = []
  const store = await openPersistedStore(
    storage,
    { ...format, migrations },
    (code) => errorCodes.push(code)
  )
  return { store, storage, values, errorCodes }
}

test('an update is stored with its version and loads again', async () => {
  const { store, values } = await openStore()
  expect(await store.updateState({ volume: 7 })).toBe(true)
  expect(values.get('state')).toBe(
    '{"version":1,"data":{"volume":7,"records":[]}}'
  )
  const reopened = await openStore(values.get('state'))
  expect(reopened.store.getState().volume).toBe(7)
  expect(reopened.errorCodes).toEqual([])
})

test('invalid fields and records are dropped, and the valid ones kept', async () => {
  const data = {
    volume: 'loud',
    records: [{ id: 'a' }, { id: 2 }, null, { id: 'b' }],
  }
  const { store, errorCodes } = await openStore(
    JSON.stringify({ version: 1, data })
  )
  expect(store.getState()).toEqual({
    volume: 50,
    records: [{ id: 'a' }, { id: 'b' }],
  })
  expect(errorCodes).toEqual(['invalid-data'])
})

test('any invalid value opens as a valid state and survives later writes', async () => {
  const invalidValue = fc.oneof(
    fc.string(),
    fc.json(),
    fc.json().map((json) => `{"version":1,"data":{"records":${json}}}`),
    fc.constant('{"version":2,"data":{"volume":1,"records":[],"added":true}}')
  )
  await fc.assert(
    fc.asyncProperty(invalidValue, async (rawValue) => {
      const { store, values, errorCodes } = await openStore(rawValue)
      expect(format.schema.safeParse(store.getState()).success).toBe(true)
      await store.updateState({ volume: 1 })
      expect([...values.values()]).toContain(rawValue)
      expect(errorCodes).toEqual(['invalid-data'])
    }),
    { seed: 2 }
  )
})

test('migrations run from the stored version', async () => {
  const migrations = [
    (data) => ({ ...data, volume: data.volume * 10 }),
    (data) => ({ ...data, volume: data.volume + 1 }),
  ]
  for (const [version, expectedVolume] of [
    [1, 31],
    [2, 4],
    [3, 3],
  ]) {
    const rawValue = JSON.stringify({
      version,
      data: { volume: 3, records: [] },
    })
    const { store } = await openStore(rawValue, { migrations })
    expect(store.getState().volume).toBe(expectedVolume)
  }
})

test('a value that cannot be read is not overwritten', async () => {
  const storageOverrides = {
    getItem: () => Promise.reject(new Error('locked')),
  }
  const { store, values, errorCodes } = await openStore('original', {
    storageOverrides,
  })
  expect(await store.updateState({ volume: 1 })).toBe(false)
  expect(values.get('state')).toBe('original')
  expect(errorCodes).toEqual(['read-failed', 'write-failed'])
})

test('a failed write is reported, and the next write includes it', async () => {
  const { store, storage, values, errorCodes } = await openStore()
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'))
  await store.updateState({ volume: 1 })
  await store.updateState({ records: [{ id: 'a' }] })
  expect(errorCodes).toEqual(['write-failed'])
  expect(JSON.parse(values.get('state')).data).toEqual({
    volume: 1,
    records: [{ id: 'a' }],
  })
})
