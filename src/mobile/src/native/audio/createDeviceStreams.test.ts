import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createDeviceStreams } from './createDeviceStreams'

/** Models the engine's and the session's state, and records each call that breaks their order. */
function createFixture(
  shouldFail: (callName: string) => boolean = () => false
) {
  const state = {
    session: 'none',
    hardwareSampleRate: 48_000,
    outputSampleRate: null as number | null,
    isMicOpen: false,
    isPlaying: false,
    violations: [] as string[],
  }

  async function runCall(name: string, isAllowed: boolean) {
    if (!isAllowed) state.violations.push(name)
    await Promise.resolve()
    if (shouldFail(name)) throw new Error(`${name} failed`)
  }

  const streams = createDeviceStreams({
    async activateAudioSession({ isMicNeeded }) {
      await runCall('activate', isMicNeeded || !state.isMicOpen)
      state.session = isMicNeeded ? 'mic' : 'playback'
      return { sampleRate: state.hardwareSampleRate }
    },
    async deactivateAudioSession() {
      state.session = 'none'
      await runCall('deactivate', state.outputSampleRate === null)
    },
    findInputDeviceId: async () => 7,
    engine: {
      async openOutput(sampleRate) {
        await runCall('openOutput', state.session !== 'none')
        state.outputSampleRate = sampleRate
      },
      async openMic(sampleRate) {
        state.outputSampleRate = sampleRate
        await runCall('openMic', state.session === 'mic')
        state.isMicOpen = true
      },
      async closeMic() {
        state.isMicOpen = false
      },
      async restartStreams(sampleRate) {
        await runCall('restartStreams', state.session !== 'none')
        state.outputSampleRate = sampleRate
      },
      async closeIdleOutput() {
        if (!state.isMicOpen && !state.isPlaying) state.outputSampleRate = null
        return state.outputSampleRate === null
      },
      async startPlayer() {
        await runCall('startPlayer', state.outputSampleRate !== null)
        state.isPlaying = true
      },
    },
  })
  return { state, streams }
}

test('closing the mic keeps a playback session until the music stops', async () => {
  const { state, streams } = createFixture()
  await Promise.all([streams.startPlayer(0), streams.openMic()])
  expect(state.session).toBe('mic')

  await streams.closeMic()
  expect(state).toMatchObject({ session: 'playback', outputSampleRate: 48_000 })

  state.isPlaying = false
  await streams.releaseIfIdle()
  expect(state).toMatchObject({ session: 'none', outputSampleRate: null })
})

test('a failed start releases the session and rejects with the first error', async () => {
  const { state, streams } = createFixture((name) => name !== 'activate')
  await expect(streams.openMic()).rejects.toThrow('openMic failed')
  expect(state).toMatchObject({ session: 'none', outputSampleRate: null })
})

test.each([
  [44_100, 44_100],
  [192_000, 96_000],
  [8_000, 16_000],
])(
  'a restart on %i Hz hardware runs at %i Hz',
  async (hardwareSampleRate, expectedSampleRate) => {
    const { state, streams } = createFixture()
    await streams.openMic()
    state.hardwareSampleRate = hardwareSampleRate
    await streams.restartStreams()
    expect(state.outputSampleRate).toBe(expectedSampleRate)
  }
)

test('a restart while idle does not activate the session', async () => {
  const { state, streams } = createFixture()
  await streams.restartStreams()
  expect(state).toMatchObject({ session: 'none', outputSampleRate: null })
})

test('no order of calls and failures runs a stream outside the session or leaks it', async () => {
  const callNames = fc.constantFrom(
    'openMic',
    'closeMic',
    'restartStreams',
    'startPlayer',
    'releaseIfIdle'
  )
  const property = fc.asyncProperty(
    fc.array(callNames, { maxLength: 20 }),
    fc.array(fc.boolean(), { maxLength: 30 }),
    async (calls, failures) => {
      const pendingFailures = [...failures]
      const { state, streams } = createFixture(
        () => pendingFailures.pop() ?? false
      )
      await Promise.allSettled(calls.map((name) => streams[name](0)))
      state.isPlaying = false
      await Promise.allSettled([streams.closeMic()])
      expect(state).toMatchObject({
        session: 'none',
        outputSampleRate: null,
        violations: [],
      })
    }
  )
  await fc.assert(property, { seed: 1, numRuns: 300 })
})
