import { createNanoEvents } from 'nanoevents'
import { RingBuffer } from 'ringbuf.js'
import type { MixRecorder, MixRecorderEvents } from '@/services/MixRecorder'
import type { BrowserFileServices } from '../files/createBrowserFileServices'
import { DISK_FULL_ERROR_NAME } from '../files/DiskQuota'
import { getFileHandle, hasErrorName } from '../files/opfs'
import { createCodecWorkerLoader } from './codec/createCodecWorkerLoader'
import type { RecordingSegment } from './codec/createRecordingSession'
import type { AudioDevice } from './graph/AudioDevice'

/** The longest stall of the encoder that loses no audio. */
const RING_SECONDS = 20

/** Samples go from the worklet to the worker through shared memory, bypassing the page's thread. */
export function createMixRecorder(
  device: AudioDevice,
  { diskQuota, fileSystem }: BrowserFileServices
): MixRecorder {
  const events = createNanoEvents<MixRecorderEvents>()
  // Not shared with AudioCodec, whose long decodes would delay the encoder.
  const loadWorker = createCodecWorkerLoader()
  let stopRecording: (() => Promise<void>) | null = null

  // A recording needs the mic, so loading the worker now shortens the first `start`.
  const cancelPreload = device.events.on('statusUpdated', () => {
    cancelPreload()
    // `start` retries and reports a failed load.
    loadWorker().catch(() => {})
  })

  async function startSegment(): Promise<RecordingSegment> {
    const { sampleRate } = (await device.acquireGraph('recorder')).context
    const storage = RingBuffer.getStorageForCapacity(
      RING_SECONDS * sampleRate * 2,
      Float32Array
    )
    device.setRecordingStorage(storage)
    return { storage, sampleRate }
  }

  function reportAbort(error: unknown) {
    const isDiskFull = hasErrorName(error, DISK_FULL_ERROR_NAME)
    if (!isDiskFull) console.error('The recording was aborted', error)
    events.emit('aborted', isDiskFull ? 'storage-full' : 'write-failed')
  }

  /** Keeps the complete audio of a file, and deletes one that has none. */
  async function recoverFile(path: string) {
    try {
      const worker = await loadWorker()
      if ((await worker.truncatePartialFragment(path)) > 0) return true
    } catch (error) {
      if (!hasErrorName(error, 'NotFoundError')) throw error
    }
    await fileSystem.deleteFile(path)
    return false
  }

  return {
    events,

    async start(path) {
      if (stopRecording) {
        throw new Error(`Cannot record to "${path}": a recording is running`)
      }
      await getFileHandle(path, { create: true })
      const worker = await loadWorker()
      const session = await worker.createRecordingSession(diskQuota.state)
      const enqueueSegment = async () => {
        void session.enqueueSegment(await startSegment())
      }

      let segmentEnqueued = enqueueSegment()
      await segmentEnqueued
      const fileClosed = session.writeFile(path).catch(reportAbort)
      const unsubscribe = device.events.on('graphReplaced', () => {
        segmentEnqueued = enqueueSegment().catch(reportAbort)
      })
      stopRecording = async () => {
        unsubscribe()
        await segmentEnqueued
        device.setRecordingStorage(null)
        device.releaseGraph('recorder')
        await session.enqueueSegment(null)
        await fileClosed
        await recoverFile(path)
      }
    },

    async stop() {
      await stopRecording?.()
      stopRecording = null
    },

    recover: recoverFile,
  }
}
