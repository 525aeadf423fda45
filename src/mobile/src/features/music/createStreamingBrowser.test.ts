import { expect, test, vi } from 'vitest'
import { createTestApp } from '../../../../../dev/fakes/createTestApp'

async function createBrowser(libraryState = {}) {
  const { music, services } = await createTestApp()
  services.streamingLibrary.store.setState({
    permission: 'granted',
    ...libraryState,
  })
  return { ...music.streaming, library: services.streamingLibrary }
}

test.each([
  [{ permission: 'undetermined' }, 'undetermined'],
  [{ permission: 'denied' }, 'denied'],
  [{ hasSubscription: false }, 'unsubscribed'],
  [{ isOnline: false }, 'offline'],
  [{}, null],
])(
  'the library state %j gives the blocker %s',
  async (libraryState, blocker) => {
    const browser = await createBrowser(libraryState)
    await browser.reloadTracks()
    expect(browser.store.getState()).toMatchObject({
      blocker,
      isLoading: false,
    })
  }
)

test('a slow search does not replace the results of a later one', async () => {
  const browser = await createBrowser()
  let finishSlowSearch
  vi.spyOn(browser.library, 'findTracks').mockReturnValueOnce(
    new Promise((resolve) => (finishSlowSearch = resolve))
  )
  const slowSearch = browser.searchTracks('a')
  await browser.searchTracks(' danny ')
  finishSlowSearch([])
  await slowSearch
  expect(browser.store.getState().tracks).toMatchObject([
    { title: 'Danny Boy' },
  ])
})

test('pages load until the last one', async () => {
  const browser = await createBrowser()
  const tracks = Array.from({ length: 60 }, (_, index) => ({
    id: `${index}`,
    title: '',
    artist: '',
  }))
  const findSpy = vi
    .spyOn(browser.library, 'findTracks')
    .mockImplementation(async (_query, { offset, limit }) =>
      tracks.slice(offset, offset + limit)
    )
  await browser.reloadTracks()
  for (let index = 0; index < 5; index++) await browser.loadNextPage()
  expect(browser.store.getState().tracks).toEqual(tracks)
  expect(findSpy).toHaveBeenCalledTimes(3)
})
