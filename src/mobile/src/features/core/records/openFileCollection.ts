import { createNanoEvents } from 'nanoevents'
import uuid from 'react-native-uuid'
import { z } from 'zod'
import { t } from '@/i18n'
import type { CoreContext } from '../createCore'
import { openRecordStore } from './openRecordStore'
import type { RecordFormat } from './recordFormat'

export const fileRecordSchema = z.object({
  id: z.string(),
  filePath: z.string(),
  /** Marks a record whose file is still to be deleted. */
  isDeleted: z.boolean().optional(),
})

export type FileRecord = z.infer<typeof fileRecordSchema>

/** Hidden files, and the temporary copy of a recording that is being finalised. */
const IGNORED_PATH_PATTERN = /\/\.|\.tmp$/

/**
 * The files of `directory`, each with a record. The files are the truth: an item exists from the
 * creation of its file, and its record is written before that, so no kill leaves a file unnamed.
 */
export async function openFileCollection<Item extends FileRecord>(
  context: CoreContext,
  format: RecordFormat<Item>,
  directory: string
) {
  type Fields = Pick<FileRecord, 'id'> & Partial<Item>
  const { core, services } = context
  const { fileSystem } = services
  const [store, listedPaths] = await Promise.all([
    openRecordStore(context, format),
    fileSystem
      .createDirectory(directory)
      .then(() => fileSystem.listFiles(directory))
      .catch((error) => core.reportError('storage', 'read-failed', error)),
  ])
  const recordedPaths = new Set(
    store.listRecords().map((item) => item.filePath)
  )
  const existingPaths = new Set(
    listedPaths?.filter((path) => recordedPaths.has(path)) ?? recordedPaths
  )
  const isPresent = ({ filePath, isDeleted }: Item) =>
    !isDeleted && existingPaths.has(filePath)

  const events = createNanoEvents<{
    /** `addedItem` is set if that item is the whole change, which spares a rebuild of the list. */
    changed(addedItem?: Item): void
  }>()
  store.events.on('changed', (change) => {
    // `addItem` and `adoptItem` emit their own event, once the item is stored.
    if (!change?.put && !change?.putIfAbsent) events.emit('changed')
  })

  /** A file is named after its id, which other records may still refer to. */
  function identifyFile(filePath: string): FileRecord {
    const [name = ''] = filePath.slice(directory.length + 1).split('.')
    const isUsable = uuid.validate(name) && !store.findRecord(name)
    return { id: isUsable ? name : uuid.v4(), filePath }
  }

  async function deleteFile(filePath: string) {
    try {
      await fileSystem.deleteFile(filePath)
      existingPaths.delete(filePath)
    } catch (error) {
      core.reportError('storage', 'delete-failed', error)
    }
  }

  /** A record stays until its file is gone, so that the next launch retries. */
  async function purgeItems(items: Item[]) {
    const purgedIds: string[] = []
    for (const { id, filePath } of items) {
      if (existingPaths.has(filePath)) await deleteFile(filePath)
      if (!existingPaths.has(filePath)) purgedIds.push(id)
    }
    if (purgedIds.length > 0) {
      await store.writeOptionalChange({ delete: purgedIds })
    }
  }

  // Records without a file go first and synchronously, because a resumed job reuses such an id.
  const absentItems = store.listRecords().filter((item) => !isPresent(item))
  void purgeItems(absentItems.filter(({ isDeleted }) => !isDeleted))
  void purgeItems(absentItems.filter(({ isDeleted }) => isDeleted))

  return {
    events,
    writeFields: (fields: Fields) => store.writeChange({ update: [fields] }),
    /** For a change that the user made, who is told of a failure. */
    saveFields: (fields: Fields) => store.saveChange({ update: [fields] }),

    /** The files that had no record at launch. */
    unrecordedFiles: ((store.isLoaded && listedPaths) || [])
      .filter(
        (path) => !recordedPaths.has(path) && !IGNORED_PATH_PATTERN.test(path)
      )
      .map(identifyFile),

    /** Oldest first. */
    listItems: () => store.listRecords().filter(isPresent),

    findItem(id: string): Item | undefined {
      const item = store.findRecord(id)
      return item && isPresent(item) ? item : undefined
    },

    async addItem(item: Item, createFile: () => Promise<void>) {
      await store.writeChange({ put: [item] })
      try {
        await createFile()
      } catch (error) {
        await deleteFile(item.filePath)
        throw error
      }
      existingPaths.add(item.filePath)
      events.emit('changed', item)
    },

    /** Records one of `unrecordedFiles`. If its earlier record becomes readable, that one wins. */
    async adoptItem(item: Item) {
      if (store.findRecord(item.id)) return
      await store.writeChange({ putIfAbsent: [item] })
      existingPaths.add(item.filePath)
      events.emit('changed', item)
    },

    /** The items leave the list at once, and their files are deleted in the background. */
    async deleteItems(items: Item[]) {
      const update = items.map(({ id }) => ({ id, isDeleted: true }) as Item)
      try {
        await store.writeChange({ update })
        void purgeItems(items)
      } catch (error) {
        // On a full disk no record can be written, and deleting files is the remedy.
        core.reportError('storage', 'write-failed', error)
        await purgeItems(items)
        const count = items.filter(isPresent).length
        if (count > 0)
          core.toasts.showToast(t('storage.deleteFailed', { count }))
      }
    },
  }
}
