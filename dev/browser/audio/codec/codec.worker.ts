import { expose, proxy, transfer } from 'comlink'
import { createFileImporter } from '@/native/import/createFileImporter'
import type { PcmReader, PcmWriter } from '@/services/AudioCodec'
import { DiskQuota } from '../../files/DiskQuota'
import { createImportPlatform } from './createImportPlatform'
import { createRecordingSession } from './createRecordingSession'
import { interleaveStereo } from './interleaveStereo'
import { measureLoudness } from './measureLoudness'
import { openAacWriter } from './openAacWriter'
import { openPcmReader } from './openPcmReader'
import { truncatePartialFragment } from './truncatePartialFragment'

const createImporter = (quotaState: DiskQuota['state']) =>
  createFileImporter(createImportPlatform(new DiskQuota(quotaState)))

const codecApi = {
  /** Resolves on the calling thread once this module has loaded. */
  confirmLoaded() {},

  truncatePartialFragment,

  probeFile: (quotaState: DiskQuota['state'], path: string) =>
    createImporter(quotaState).probeFile(path),

  prepareFile: (
    quotaState: DiskQuota['state'],
    path: string,
    maxDurationMs: number
  ) => createImporter(quotaState).prepareFile(path, maxDurationMs),

  async measureLoudness(path: string) {
    const reader = await openPcmReader(path)
    return measureLoudness(reader).finally(reader.close)
  },

  async openReader(path: string) {
    const reader = await openPcmReader(path)
    return proxy<PcmReader>({
      async readFrames(frameCount) {
        const pcm = await reader.readFrames(frameCount)
        return transfer(pcm, [pcm[0].buffer, pcm[1].buffer])
      },
      close: reader.close,
    })
  },

  async openWriter(path: string, quotaState: DiskQuota['state']) {
    const writer = await openAacWriter(path, new DiskQuota(quotaState))
    return proxy<PcmWriter>({
      async writeFrames([left, right]) {
        if (left.length !== right.length) {
          throw new RangeError(
            `Channel lengths must be equal, got ${left.length} and ${right.length}`
          )
        }
        const samples = new Float32Array(left.length * 2)
        await writer.writeSamples(interleaveStereo(left, right, samples))
      },
      close: writer.close,
    })
  },

  createRecordingSession(quotaState: DiskQuota['state']) {
    return proxy(createRecordingSession(new DiskQuota(quotaState)))
  },
}

export type CodecApi = typeof codecApi

expose(codecApi)
