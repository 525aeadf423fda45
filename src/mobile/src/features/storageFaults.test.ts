import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createPassthroughInferenceRuntime } from '../../../../dev/fakes/createPassthroughInferenceRuntime'
import {
  copyStorage,
  createTestApp,
  flushPromises,
} from '../../../../dev/fakes/createTestApp'
import { createVersion1Services } from '../../../../dev/fakes/createVersion1Services'
import { createSongTrack } from './music/track'

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }))
afterEach(() => vi.useRealTimers())

const WRITE_METHODS = {
  fileSystem: ['appendAsciiFile', 'copyPickedFile', 'moveFile', 'deleteFile'],
  keyValueStorage: ['setItem'],
  mixRecorder: ['start', 'stop', 'recover'],
  audioCodec: ['openWriter'],
}

const getSongs = (app) => app.music.library.store.getState().songs
const getRecordings = (app) =>
  app.recordings.library.store.getState().recordings
const getPlaylist = (app) => app.playlists.store.getState().playlists[0]
const pickItem = (items, number) => items[number % items.length]

/** Each is one step of a user. `number` chooses its target. */
const OPERATIONS = {
  async importSongs(app, number) {
    const previousCount = getSongs(app).length
    await app.importSongs([`Première ${number}`, `Second ${number}`])
    const failureCount = app.music.songImport.store.getState().failures.length
    expect(getSongs(app)).toHaveLength(previousCount + 2 - failureCount)
  },
  async record(app) {
    const previousCount = getRecordings(app).length
    app.services.billing.setOwnedProduct('lifetime')
    await flushPromises()
    await app.recordings.recorder.startRecording()
    if (app.recordings.recorder.store.getState().state === 'recording') {
      app.recordedPath = app.services.disk.listAudioPaths().at(-1)
    }
    await app.recordings.recorder.stopRecording()
    if (app.getToasts().includes('Recording saved')) {
      expect(getRecordings(app)).toHaveLength(previousCount + 1)
    }
    app.services.billing.setOwnedProduct(null)
  },
  renameSong: (app, number) =>
    app.music.library.renameSong(pickItem(getSongs(app), number).id, 'Ёлка'),
  renameRecording: (app, number) =>
    app.recordings.library.renameRecording(
      pickItem(getRecordings(app), number)?.id ?? '',
      '🎤'
    ),
  deleteSong: (app, number) =>
    app.answerConfirmation(
      app.music.library.deleteSongs([pickItem(getSongs(app), number)])
    ),
  deleteRecordings: (app) =>
    app.answerConfirmation(
      app.recordings.library.deleteRecordings(
        getRecordings(app).filter((item) => item.filePath !== app.recordedPath)
      )
    ),
  removeVocals: (app) =>
    app.answerConfirmation(
      app.vocalRemoval.enqueueJobs(
        getSongs(app).filter(({ kind }) => kind === 'original')
      )
    ),
  addToPlaylist: (app) =>
    app.playlists.addItems(
      getPlaylist(app).id,
      getSongs(app).map(createSongTrack)
    ),
}

const operationNames = Object.keys(OPERATIONS)
const SCENARIOS = fc.sample(
  fc.record({
    names: fc
      .shuffledSubarray(operationNames, { minLength: operationNames.length })
      .map((names) => ['importSongs', ...names]),
    number: fc.nat(),
  }),
  {
    seed: Number(process.env.FAULT_SEED ?? 18),
    numRuns: Number(process.env.FAULT_SCENARIO_COUNT ?? 1),
  }
)

/** Returns a description of each item that the user sees, by id. */
function describeLibrary(app): Map<string, string> {
  const playlist = getPlaylist(app)
  return new Map([
    ...getSongs(app).map(({ id, kind, title }) => [id, `${kind} ${title}`]),
    ...getRecordings(app).map(({ id, name }) => [id, `recording ${name}`]),
    ...playlist.items.map(({ id, position }) => [id, `item ${position}`]),
    [playlist.id, `playlist ${playlist.name}`],
  ])
}

async function launchApp(services) {
  services.inferenceRuntime = createPassthroughInferenceRuntime()
  const app = await createTestApp({ services })
  await flushPromises()
  return app
}

/**
 * Migrates the version 1 fixture and runs the scenario. `beforeWrite` gets each write's step and a
 * function that applies half of the write to given services; it throws to fail the write.
 */
async function runScenario({ names, number }, beforeWrite) {
  const services = createVersion1Services()
  /** The library after the launch and after each operation. */
  const states = []
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const write = services[serviceName][methodName]
      services[serviceName][methodName] = async (path, value) => {
        const writeHalf = ({ fileSystem }) =>
          methodName === 'appendAsciiFile' &&
          (fileSystem === services.fileSystem ? write : fileSystem[methodName])(
            path,
            value.slice(0, value.length / 2)
          )
        beforeWrite({ services, stepIndex: states.length, writeHalf })
        return write(path, value)
      }
    }
  }
  const app = await launchApp(services)
  states.push(describeLibrary(app))
  for (const name of names) {
    await OPERATIONS[name](app, number + states.length)
    await flushPromises()
    states.push(describeLibrary(app))
  }
  return { app, states }
}

/** Launches twice on `services`, checks the files and credits, and returns the library. */
async function checkRelaunch(services, earlierStates) {
  const app = await launchApp(services)
  const state = describeLibrary(app)
  const items = [...getSongs(app), ...getRecordings(app)]
  expect(services.disk.listAudioPaths().sort()).toEqual(
    items.map(({ filePath }) => filePath).sort()
  )
  const secondApp = await launchApp(copyStorage(services))
  expect([...describeLibrary(secondApp)]).toEqual([...state])
  expect(secondApp.getToasts()).toEqual([])
  const karaokeIds = [...earlierStates, state]
    .flatMap((entries) => [...entries])
    .flatMap(([id, text]) => (text.startsWith('karaoke') ? [id] : []))
  const trial = JSON.parse(secondApp.services.storedValues.get('trial')).data
  expect(trial.vocalRemovalsUsed).toBe(new Set(karaokeIds).size)
  return state
}

test.each(SCENARIOS)(
  'a kill before or during any write leaves each item as before or after its step (%#)',
  async (scenario) => {
    const kills = []
    const { states } = await runScenario(
      scenario,
      ({ services, stepIndex, writeHalf }) => {
        const copies = [copyStorage(services), copyStorage(services)]
        writeHalf(copies[1])
        kills.push(...copies.map((copy) => ({ services: copy, stepIndex })))
      }
    )
    expect(kills.length).toBeGreaterThan(80)
    for (const { services, stepIndex } of kills) {
      const state = await checkRelaunch(services, states.slice(0, stepIndex))
      const allowedStates = states.slice(
        Math.max(0, stepIndex - 1),
        stepIndex + 1
      )
      const wrongIds = [state, ...allowedStates]
        .flatMap((entries) => [...entries.keys()])
        .filter((id) =>
          allowedStates.every((entries) => entries.get(id) !== state.get(id))
        )
      expect(wrongIds, `stepIndex=${stepIndex}`).toEqual([])
    }
  }
)

test.each(SCENARIOS)(
  'after any write fails, once or from then on, a relaunch has all that the user saw (%#)',
  async (scenario) => {
    let writeCount = 0
    await runScenario(scenario, () => writeCount++)
    for (let firstIndex = 0; firstIndex < writeCount; firstIndex++) {
      for (const lastIndex of [firstIndex, Infinity]) {
        let writeIndex = -1
        const { app, states } = await runScenario(
          scenario,
          ({ services, writeHalf }) => {
            if (++writeIndex < firstIndex || writeIndex > lastIndex) return
            writeHalf(services)
            throw new Error(`writeIndex=${writeIndex} failed`)
          }
        )
        const services = copyStorage(app.services)
        const state = await checkRelaunch(services, states)
        const label = `firstIndex=${firstIndex}, lastIndex=${lastIndex}`
        const lastState = states.at(-1)
        const seenIds = states.flatMap((entries) => [...entries.keys()])
        expect(
          seenIds.filter((id) => state.get(id) !== lastState.get(id)),
          label
        ).toEqual([])
        if (app.recordedPath) {
          expect(services.disk.listAudioPaths(), label).toContain(
            app.recordedPath
          )
        }
      }
    }
  }
)
