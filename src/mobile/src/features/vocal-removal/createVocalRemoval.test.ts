import { expect, test, vi } from 'vitest'
import {
  createTestApp,
  flushPromises,
  relaunchTestApp,
} from '../../../../../dev/fakes/createTestApp'
import { isJobActive } from './createVocalRemoval'

const waitUntil = (predicate) => vi.waitUntil(predicate, { timeout: 50_000 })
const getFreeRemovalCount = (app) =>
  app.vocalRemoval.store.getState().freeRemovalCount

async function createJobApp(
  songCount: number,
  { isPro = false, durationMs = 200 } = {}
) {
  const app = await createTestApp({ isPro })
  const { audioCodec, disk } = app.services
  const songs = await app.importSongs([...'ABCDE'].slice(0, songCount), {
    durationMs,
  })
  const getJobs = () => app.vocalRemoval.store.getState().jobs
  return {
    ...app,
    songs,
    getJobs,
    getKaraokeTracks: () =>
      app.music.library.store
        .getState()
        .songs.filter(({ kind }) => kind === 'karaoke'),
    waitUntilIdle: () =>
      waitUntil(
        () =>
          !getJobs().some(isJobActive) &&
          ![...disk.files.keys()].some((path) => path.startsWith('staging'))
      ),

    /** Starts a job, holds it after its first write, and returns the function that continues it. */
    async startSuspendedJob() {
      const { openWriter } = audioCodec
      let continueJob
      vi.spyOn(audioCodec, 'openWriter').mockImplementationOnce(
        async (path) => {
          const writer = await openWriter(path)
          return {
            ...writer,
            async writeFrames(pcm) {
              await writer.writeFrames(pcm)
              if (!continueJob)
                await new Promise((resolve) => (continueJob = resolve))
            },
          }
        }
      )
      app.vocalRemoval.enqueueJob(songs[0])
      return waitUntil(() => continueJob)
    },
  }
}

test('five songs queued at once give a free user three karaoke tracks', async () => {
  const app = await createJobApp(5)
  expect(app.songs.map(app.vocalRemoval.enqueueJob)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ])
  await app.waitUntilIdle()
  expect(app.getKaraokeTracks().map(({ title }) => title)).toEqual([
    'C',
    'B',
    'A',
  ])
  expect(getFreeRemovalCount(await relaunchTestApp(app))).toBe(0)

  await app.answerConfirmation(app.music.library.deleteSong(app.songs[0]))
  expect(app.getKaraokeTracks()).toHaveLength(3)
})

test('Pro has no limit and reserves no credit', async () => {
  const app = await createJobApp(5, { isPro: true })
  app.services.deviceStore.setState({ isForeground: false })
  expect(app.songs.every(app.vocalRemoval.enqueueJob)).toBe(true)
  expect(getFreeRemovalCount(app)).toBe(3)
})

test.each([
  ['cancelled', (app) => app.vocalRemoval.cancelJob(app.getJobs()[0].id)],
  [
    'cancelled',
    (app) => app.answerConfirmation(app.music.library.deleteSong(app.songs[0])),
  ],
  [
    'failed',
    (app) =>
      vi
        .spyOn(app.services.fileSystem, 'moveFile')
        .mockRejectedValue(new Error('I/O')),
  ],
])(
  'a job that ends %s uses no credit and leaves no file (%#)',
  async (state, disturbJob) => {
    const app = await createJobApp(1)
    const continueJob = await app.startSuspendedJob()
    expect(getFreeRemovalCount(app)).toBe(2)
    await disturbJob(app)
    continueJob()
    await app.waitUntilIdle()
    expect(app.getJobs()).toMatchObject([{ state }])
    expect(getFreeRemovalCount(app)).toBe(3)
    expect(
      [...app.services.disk.files.keys()].filter((path) =>
        path.endsWith('.m4a')
      )
    ).toEqual([])
  }
)

test('a job killed with the app uses no credit and leaves no file', async () => {
  const app = await createJobApp(1)
  await app.startSuspendedJob()
  expect(app.services.disk.files.size).toBe(2)
  const nextLaunch = await relaunchTestApp(app)
  expect(getFreeRemovalCount(nextLaunch)).toBe(3)
  expect([...nextLaunch.services.disk.files.keys()]).toEqual([
    app.songs[0].filePath,
  ])
})

test('a job pauses in the background and resumes in the foreground', async () => {
  const app = await createJobApp(1, { durationMs: 13_000 })
  const continueJob = await app.startSuspendedJob()
  app.services.deviceStore.setState({ isForeground: false })
  continueJob()
  await flushPromises()
  expect(app.getJobs()).toMatchObject([{ state: 'running', progress: 0 }])
  app.services.deviceStore.setState({ isForeground: true })
  await app.waitUntilIdle()
  expect(app.getKaraokeTracks()).toMatchObject([
    { durationMs: 13_000, sourceSongId: app.songs[0].id },
  ])
})

test('under 200 MB of free space, the job fails before it starts', async () => {
  const app = await createJobApp(1)
  const openSpy = vi.spyOn(app.services.audioCodec, 'openReader')
  app.services.disk.freeBytes = 200e6 - 1
  app.vocalRemoval.enqueueJob(app.songs[0])
  await app.waitUntilIdle()
  expect(app.getJobs()).toMatchObject([
    { state: 'failed', error: 'low-storage' },
  ])
  expect(openSpy).not.toHaveBeenCalled()
})

test('a song over 60 minutes is refused at once', async () => {
  const app = await createJobApp(1, { durationMs: 3_600_001 })
  expect(app.vocalRemoval.enqueueJob(app.songs[0])).toBe(false)
  expect(app.getToasts().at(-1)).toContain('60 minutes')
})
