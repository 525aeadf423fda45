import { createNanoEvents } from 'nanoevents'
import { RingBuffer } from 'ringbuf.js'
import type { MixRecorder, MixRecorderEvents } from '@/services/MixRecorder'
import type { BrowserFileServices } from '../files/createBrowserFileServices'
import { DISK_FULL_ERROR_NAME } from '../files/DiskQuota'
import { getFileHandle, hasErrorName } from '../files/opfs'
import { createCodecWorkerLoader } from './codec/createCodecWorkerLoader'
import type { RecordingSegment } from './codec/createRecordingSession'
import type { AudioDevice } from './graph/AudioDevice'

/** Covers the start-up of the worker, so that a recording begins without waiting for it. */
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

  return {
    events,

    async start(path) {
      if (stopRecording) {
        throw new Error(`Cannot record to "${path}": a recording is running`)
      }
      await getFileHandle(path, { create: true })
      const firstSegment = await startSegment()

      const session = loadWorker().then((worker) =>
        worker.createRecordingSession(diskQuota.state)
      )
      const fileClosed = session
        .then((remote) => remote.writeFile(path))
        .catch(reportAbort)
      const enqueueSegment = (segment: RecordingSegment | null) =>
        // `fileClosed` reports a rejected `session`.
        session.then(
          (remote) => remote.enqueueSegment(segment),
          () => {}
        )

      void enqueueSegment(firstSegment)
      let segmentEnqueued = Promise.resolve()
      const unsubscribe = device.events.on('graphReplaced', () => {
        segmentEnqueued = startSegment().then(enqueueSegment, reportAbort)
      })
      stopRecording = async () => {
        unsubscribe()
        await segmentEnqueued
        device.setRecordingStorage(null)
        device.releaseGraph('recorder')
        await enqueueSegment(null)
        await fileClosed
      }
    },

    async stop() {
      await stopRecording?.()
      stopRecording = null
    },

    async recover(path) {
      try {
        const worker = await loadWorker()
        if ((await worker.truncatePartialFragment(path)) > 0) return true
      } catch (error) {
        if (!hasErrorName(error, 'NotFoundError')) throw error
      }
      await fileSystem.deleteFile(path)
      return false
    },
  }
}
