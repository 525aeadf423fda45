import { expect, test } from 'vitest'
import { computePeak } from '../support/signals'
import { buildPhoneHost } from './startPhoneHost'
import { launchFeatures, startTestPhone, waitUntil } from './testPhone'

const RELOAD_COUNT = 3

test.each(['address', 'thread'] as const)(
  'a reload while live releases the streams and keeps the recording, under the %s sanitizer',
  async (sanitizer) => {
    buildPhoneHost(sanitizer)
    const phone = await startTestPhone({ sanitizer })
    let app = await launchFeatures(phone, { isPro: true })

    for (let reloadCount = 1; reloadCount <= RELOAD_COUNT; reloadCount++) {
      const { audioCodec, audioEngine, musicPlayer } = app.services
      await app.playAntiphaseSong()
      // Each of these changes the graph while the audio thread renders it.
      await app.goLive()
      await app.session.toggleSession()
      await app.goLive()
      await app.music.playback.seekTo(5000)
      await app.recordings.recorder.startRecording()
      await app.services.audioRouting.selectRoute('usb')
      await waitUntil(async () =>
        expect(
          computePeak((await phone.captureOutput(2000)).left)
        ).toBeGreaterThan(0.01)
      )

      // The reload finds an open reader and writer, and a call in progress on each thread.
      const { songs } = await app.music.library.store.getState()
      const reader = await audioCodec.openReader(songs[0].filePath)
      await audioCodec.openWriter('unfinished.m4a')
      void Promise.allSettled([
        reader.readFrames(1_000_000),
        musicPlayer.seek(1000),
        audioEngine.restartStreams(),
      ])
      app = await launchFeatures(phone, { isPro: true })

      expect(await phone.readDevice()).toMatchObject({
        isInputOpen: false,
        isOutputOpen: false,
      })
      await waitUntil(async () => {
        const { recordings } = await app.recordings.library.store.getState()
        expect(recordings).toHaveLength(reloadCount)
        expect(recordings[0].durationMs).toBeGreaterThan(400)
      })
      await app.expectNoErrorReports()
    }
  }
)

test('a reload is safe while native threads complete calls', async () => {
  buildPhoneHost()
  const phone = await startTestPhone()
  // A call must complete during the teardown, which takes several reloads to hit.
  for (let reloadCount = 0; reloadCount < 30; reloadCount++) {
    const { recover } = (await phone.launchApp()).services.mixRecorder
    expect(await recover('missing.m4a')).toBe(false)
    void Promise.allSettled(
      Array.from({ length: 200 }, () => recover('missing.m4a'))
    )
  }
})
