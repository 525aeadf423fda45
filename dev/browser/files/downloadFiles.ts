import type { Sharing } from '@/services/FileSystem'
import { getFile } from './opfs'

/** Chromium silently drops downloads beyond ten per second. */
const DOWNLOAD_INTERVAL_MS = 120

export const downloadFiles: Sharing['shareFiles'] = async (files) => {
  for (const { path, fileName } of files) {
    const href = URL.createObjectURL(await getFile(path))
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click()
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS))
    URL.revokeObjectURL(href)
  }
}
