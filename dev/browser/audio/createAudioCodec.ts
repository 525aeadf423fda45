import type { AudioCodec } from '@/services/AudioCodec'
import type { DiskQuota } from '../files/DiskQuota'
import { createCodecWorkerLoader } from './codec/createCodecWorkerLoader'

export function createAudioCodec(diskQuota: DiskQuota): AudioCodec {
  const loadWorker = createCodecWorkerLoader()
  const loadLoudnessWorker = createCodecWorkerLoader()
  return {
    probeFile: async (path) =>
      (await loadWorker()).probeFile(diskQuota.state, path),
    prepareFile: async (path, maxDurationMs) =>
      (await loadWorker()).prepareFile(diskQuota.state, path, maxDurationMs),
    measureLoudness: async (path) =>
      (await loadLoudnessWorker()).measureLoudness(path),
    openReader: async (path) => (await loadWorker()).openReader(path),
    openWriter: async (path) =>
      (await loadWorker()).openWriter(path, diskQuota.state),
  }
}
