import { createStore } from 'zustand'
import type { CoreContext } from '@/features/core/createCore'
import type { MusicFeature } from '@/features/music/createMusic'
import type { createRecordings } from '@/features/recordings/createRecordings'
import type { SessionFeature } from '@/features/session/createSession'
import type { Settings } from '@/features/settings/createSettings'
import { t } from '@/i18n'
import type { EngineStatus } from '@/services/AudioEngine'
import { connectSpeakerLevels } from './connectSpeakerLevels'
import {
  getSpeakerAdvice,
  type SpeakerAdvice,
  type SpeakerMeasurement,
} from './speakerAdvice'

/** Feedback control's estimate moves with the phone, by 3 ms a metre. */
const MIN_DELAY_CHANGE_MS = 10

interface SpeakerContext extends CoreContext {
  settings: Settings
  session: SessionFeature
  music: MusicFeature
  recordings: Awaited<ReturnType<typeof createRecordings>>
}

interface SpeakerState {
  /** The route's measured round trip, or else the reported one. */
  delayMs: number | null
  testState: EngineStatus['speakerTestState']
  result: SpeakerAdvice | null
}

/** What is known about the speaker in use: its delay, its test result and its saved levels. */
export function createSpeaker(context: SpeakerContext) {
  const { services, core, settings, session, music, recordings } = context
  const routingStore = session.routing.store
  const store = createStore<SpeakerState>(() => ({
    delayMs: null,
    testState: 'idle',
    result: null,
  }))
  let measurement: SpeakerMeasurement | null = null
  let measuredDelayMs: number | null = null
  /** It outlasts a route change, so that an estimate of the previous route is not taken again. */
  let lastEstimateMs = -Infinity
  let shouldResumeMusic = false

  const isTestRunning = () => store.getState().testState === 'running'

  function updateAdvice() {
    const { currentRoute, roundTripLatencyMs } = routingStore.getState()
    const delayMs = measuredDelayMs ?? roundTripLatencyMs
    store.setState({
      delayMs: delayMs === null ? null : Math.round(delayMs),
      result:
        measurement &&
        getSpeakerAdvice(measurement, currentRoute, settings.getState()),
    })
  }

  function finishTest(testState: SpeakerState['testState']) {
    if (!isTestRunning()) return
    store.setState({ testState })
    session.endTask('speaker-test')
    if (shouldResumeMusic) music.playback.setPlaying(true)
  }

  async function startTest() {
    if (isTestRunning()) return
    if (recordings.recorder.store.getState().state !== 'idle') {
      return core.toasts.showToast(t('session.testWhileRecording'))
    }
    measurement = null
    shouldResumeMusic = music.playback.store.getState().isPlaying
    store.setState({ testState: 'running', result: null })
    music.playback.setPlaying(false)
    if (await session.startTask('speaker-test')) return
    finishTest('idle')
    const { errorCause } = session.store.getState()
    if (errorCause) core.toasts.showToast(t(`session.errors.${errorCause}`))
  }

  function readTestStatus(status: EngineStatus) {
    if (status.speakerTestState === 'undetected') finishTest('undetected')
    if (status.speakerTestState !== 'detected') return
    measuredDelayMs = Math.round(status.speakerTestDelayMs)
    measurement = {
      delayMs: measuredDelayMs,
      pathGainDb: status.speakerTestGainDb,
    }
    updateAdvice()
    finishTest('detected')
  }

  function readDelayEstimate({ measuredRoundTripMs }: EngineStatus) {
    if (measuredRoundTripMs === null) {
      lastEstimateMs = -Infinity
    } else if (
      Math.abs(measuredRoundTripMs - lastEstimateMs) >= MIN_DELAY_CHANGE_MS
    ) {
      lastEstimateMs = measuredDelayMs = measuredRoundTripMs
      updateAdvice()
    }
  }

  connectSpeakerLevels(context)
  updateAdvice()
  settings.subscribe(updateAdvice)
  routingStore.subscribe(({ currentRoute }, previous) => {
    if (currentRoute.id !== previous.currentRoute.id) {
      measurement = measuredDelayMs = null
      finishTest('idle')
      store.setState({ testState: 'idle' })
    }
    updateAdvice()
  })
  session.events.on('outputSuspended', () => {
    shouldResumeMusic = false
  })
  session.store.subscribe(({ task }, previous) => {
    if (previous.task === 'speaker-test' && task !== previous.task)
      finishTest('idle')
  })
  services.audioEngine.events.on('status', (status) => {
    if (!session.isLive()) return
    if (isTestRunning()) readTestStatus(status)
    else readDelayEstimate(status)
  })

  return { store, startTest, stopTest: () => finishTest('idle') }
}
