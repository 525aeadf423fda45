import { createNanoEvents } from 'nanoevents'
import pLimit from 'p-limit'
import { t } from '@/i18n'
import type { KeyValueStorage } from '@/services/Device'
import type { CoreContext } from '../createCore'
import type { StorageErrorCode } from '../openPersistedStore'
import { envelopeSchema } from '../storedFormat'
import { openJournal, parseJson, type Journal } from './openJournal'
import {
  applyChange,
  replayChanges,
  type RecordChange,
  type RecordFormat,
  type StoredRecord,
} from './recordFormat'

/** A launch compacts a journal that has this many more entries than twice its records. */
const COMPACTION_MARGIN = 100

/** Returns the version 1 value as journal entries. The value itself is never changed. */
async function readVersion1Entries(
  storage: KeyValueStorage,
  { version1 }: Pick<RecordFormat<StoredRecord>, 'version1'>
): Promise<unknown[]> {
  const rawValue = version1 && (await storage.getItem(version1.key))
  if (!rawValue) return []
  const { data: envelope } = envelopeSchema.safeParse(parseJson(rawValue))
  if (!envelope) return [rawValue]
  return version1.convertData(envelope.data).map((item) => ({ put: [item] }))
}

/**
 * Records by id, in a journal. Until the journal has a checkpoint, its entries apply on top of the
 * version 1 value, so a migration that fails or is killed loses nothing and runs again.
 */
export async function openRecordStore<Item extends StoredRecord>(
  { services: { fileSystem, keyValueStorage }, core }: CoreContext,
  format: RecordFormat<Item>
) {
  const events = createNanoEvents<{
    /** `change` is absent when one was reverted. */
    changed(change?: RecordChange<Item>): void
  }>()
  const enqueueWrite = pLimit(1)

  const reportWriteError = (error: unknown) =>
    core.reportError('storage', 'write-failed', error)
  function showError(code: StorageErrorCode, error: unknown) {
    core.reportError('storage', code, error)
    core.toasts.showToast(t(`storage.${code}`))
  }
  const showReadError = (error: unknown) => void showError('read-failed', error)

  async function loadRecords(): Promise<[Map<string, Item>, Journal?]> {
    const result = await openJournal(fileSystem, format.name).catch(
      showReadError
    )
    if (!result) return [new Map()]
    const { journal, entries, hasCheckpoint } = result
    const baseEntries = hasCheckpoint
      ? []
      : await readVersion1Entries(keyValueStorage, format).catch((error) =>
          // A value can stay unreadable, and the user is not told at every launch.
          entries.length > 0
            ? void core.reportError('storage', 'read-failed', error)
            : showReadError(error)
        )
    const { records, invalidValues } = replayChanges(
      format,
      (baseEntries ?? []).concat(entries)
    )
    const isDamaged = invalidValues.length > 0
    if (isDamaged) {
      const message = `name=${format.name} has ${invalidValues.length} invalid values`
      showError('invalid-data', new Error(message))
    }
    const isSnapshotDue =
      baseEntries !== undefined &&
      (baseEntries.length > 0 ||
        isDamaged ||
        entries.length > 2 * records.size + COMPACTION_MARGIN)
    enqueueWrite(async () => {
      await journal.deleteObsoleteFiles()
      if (!isSnapshotDue) return
      if (isDamaged) await journal.keepInvalidValues(invalidValues)
      await journal.writeSnapshot(
        Array.from(records.values(), (record) => ({ put: [record] }))
      )
    }).catch(reportWriteError)
    return [records, journal]
  }

  const [savedRecords, journal] = await loadRecords()
  const pendingChanges: RecordChange<Item>[] = []
  /** `savedRecords` with `pendingChanges` applied. */
  let records = new Map(savedRecords)

  async function appendChange(change: RecordChange<Item>) {
    try {
      if (!journal) {
        throw new Error(
          `name=${format.name} is read-only because loading it failed`
        )
      }
      await journal.appendEntry(change)
    } catch (error) {
      pendingChanges.shift()
      records = new Map(savedRecords)
      for (const other of pendingChanges) applyChange(records, other)
      events.emit('changed')
      throw error
    }
    pendingChanges.shift()
    applyChange(savedRecords, change)
  }

  /** Applies `change` at once. If it cannot be written, it is reverted and the promise rejects. */
  function writeChange(change: RecordChange<Item>): Promise<void> {
    pendingChanges.push(change)
    applyChange(records, change)
    const write = enqueueWrite(appendChange, change)
    events.emit('changed', change)
    return write
  }

  return {
    events,
    /** False if the journal could not be read. The store is then empty and read-only. */
    isLoaded: journal !== undefined,
    findRecord: (id: string) => records.get(id),
    /** Oldest first. */
    listRecords: () => Array.from(records.values()),
    writeChange,

    /** For a change that the user made: tells them of a failure, and resolves to false. */
    saveChange: (change: RecordChange<Item>) =>
      writeChange(change).then(
        () => true,
        (error) => {
          showError('write-failed', error)
          return false
        }
      ),

    /** For a change whose loss costs the user nothing. */
    writeOptionalChange: (change: RecordChange<Item>) =>
      writeChange(change).catch(reportWriteError),
  }
}
