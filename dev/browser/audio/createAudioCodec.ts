import type { AudioCodec } from '@/services/AudioCodec'
import type { DiskQuota } from '../files/DiskQuota'
import { createCodecWorkerLoader } from './codec/createCodecWorkerLoader'

export function createAudioCodec(diskQuota: DiskQuota): AudioCodec {
  const loadWorker = createCodecWorkerLoader()
  return {
    probeFile: async (path) => (await loadWorker()).probeFile(path),
    openReader: async (path) => (await loadWorker()).openReader(path),
    openWriter: async (path) =>
      (await loadWorker()).openWriter(path, diskQuota.state),
  }
}
