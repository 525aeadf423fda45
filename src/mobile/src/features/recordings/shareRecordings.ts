import type { CoreContext } from '@/features/core/createCore'
import { isStorageLow } from '@/features/core/isStorageLow'
import { t } from '@/i18n'
import type { FileSystem } from '@/services/FileSystem'
import { createFileNameAllocator } from './createFileNameAllocator'
import type { Recording } from './recording'

async function describeFailure(
  fileSystem: FileSystem,
  recordings: Recording[]
) {
  let totalBytes = 0
  for (const { filePath, name } of recordings) {
    try {
      totalBytes += await fileSystem.getFileSize(filePath)
    } catch {
      return t('recordings.shareErrors.missing', { name })
    }
  }
  return (await isStorageLow(fileSystem, totalBytes))
    ? t('recordings.shareErrors.low-storage')
    : t('recordings.shareErrors.failed')
}

export async function shareRecordings(
  { services: { sharing, fileSystem }, core }: CoreContext,
  recordings: Recording[]
) {
  const allocateFileName = createFileNameAllocator()
  try {
    await sharing.shareFiles(
      recordings.map(({ filePath, name }) => ({
        path: filePath,
        fileName: allocateFileName(name),
      }))
    )
  } catch (error) {
    core.reportError('recordings', 'share-failed', error)
    core.toasts.showToast(await describeFailure(fileSystem, recordings))
  }
}
