import pLimit from 'p-limit'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { KeyValueStorage } from '@/services/Device'
import {
  getRecoveryState,
  parseState,
  serializeState,
  type StoredFormat,
} from './storedFormat'

export type StorageErrorCode = 'read-failed' | 'write-failed' | 'invalid-data'

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /**
   * Applies `changes` at once and resolves to whether they were written. After a failed write the
   * state stays in memory, and the next update writes it.
   */
  updateState(changes: Partial<State>): Promise<boolean>
}

/**
 * Loads and validates a stored value. A value that fails validation is copied to a backup key
 * before its valid part replaces it, and a value that cannot be read or copied is never written.
 */
export async function openPersistedStore<Schema extends z.ZodObject>(
  storage: KeyValueStorage,
  format: StoredFormat<Schema>,
  onError: (code: StorageErrorCode, error: unknown) => void
): Promise<PersistedStore<z.infer<Schema>>> {
  const { key } = format
  let savedState = getRecoveryState(format)
  let isWritable = true
  try {
    const rawValue = await storage.getItem(key)
    if (rawValue === null) {
      savedState = format.defaults
    } else {
      const { state, error } = parseState(format, rawValue)
      savedState = state
      if (error) {
        await storage.setItem(`${key}.backup.${Date.now()}`, rawValue)
        await storage.setItem(key, serializeState(format, state))
        onError('invalid-data', error)
      }
    }
  } catch (error) {
    isWritable = false
    onError('read-failed', error)
  }

  const { setState, ...store } = createStore(() => savedState)
  const enqueueWrite = pLimit(1)

  async function writeState(): Promise<boolean> {
    const state = store.getState()
    if (state === savedState) return true
    try {
      if (!isWritable) {
        throw new Error(`key=${key} is read-only because loading it failed`)
      }
      await storage.setItem(key, serializeState(format, state))
      savedState = state
      return true
    } catch (error) {
      onError('write-failed', error)
      return false
    }
  }

  return {
    ...store,
    updateState(changes) {
      setState(changes)
      return enqueueWrite(writeState)
    },
  }
}
