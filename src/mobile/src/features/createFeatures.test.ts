import { expect, onTestFinished, test, vi } from 'vitest'
import { createAudioFile } from '../../../../dev/fakes/createFakeFiles'
import { createFakeServices } from '../../../../dev/fakes/createFakeServices'
import { createTestApp } from '../../../../dev/fakes/createTestApp'
import fixture from './fixtures/storedDataVersion1.json'

// The fixture is what version 1 wrote on users' phones. Add a migration instead of editing it.
test('version 1 stored data opens whole', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-09') })
  onTestFinished(() => vi.useRealTimers())
  const services = createFakeServices(
    new Map(
      Object.entries(fixture).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ])
    )
  )
  const { recordings, unfinishedRecordings } = fixture.recordings.data
  for (const { filePath } of [
    ...fixture.songs.data.songs,
    ...recordings,
    ...unfinishedRecordings,
  ]) {
    services.disk.files.set(filePath, createAudioFile())
  }
  services.billing.store.setState({ outcome: 'failure' })
  services.config.backendUrl = 'https://backend.test'
  const fetchSpy = vi
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response())
  const app = await createTestApp({ services })

  expect([...services.storedValues.keys()]).toEqual(Object.keys(fixture))
  expect(app.settings.getState()).toMatchObject(fixture.settings.data)
  expect(app.billing.store.getState()).toEqual({
    isPro: true,
    productId: 'lifetime',
  })
  expect(app.vocalRemoval.store.getState().freeRemovalCount).toBe(2)
  expect(app.music.library.store.getState()).toMatchObject(fixture.songs.data)
  expect(app.playlists.store.getState()).toMatchObject(fixture.playlists.data)
  expect(app.recordings.library.store.getState().recordings).toMatchObject([
    ...unfinishedRecordings,
    ...recordings,
  ])
  await vi.waitUntil(() => fetchSpy.mock.calls.length > 0)
  expect(JSON.parse(fetchSpy.mock.calls[0][1].body).events).toContainEqual(
    fixture['analytics-queue'].data.entries[0].event
  )

  await app.playlists.playPlaylist(fixture.playlists.data.playlists[0].id)
  expect(services.musicPlayer.state).toMatchObject({
    source: fixture.songs.data.songs[0].filePath,
    isPlaying: true,
  })
})
