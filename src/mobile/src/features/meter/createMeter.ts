import type { FeedbackMargin } from '@belter/dsp'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import { getMicUsage, isVoiceMuted } from '@/features/session/reduceSession'
import type { EngineStatus } from '@/services/AudioEngine'
import {
  EMPTY_LEVEL_HISTORY,
  reduceLevelHistory,
  type LevelAdvice,
} from './levelAdvice'

/** The worst margin of the last 3 s is shown: a warning comes at once and does not flicker. */
const MARGIN_READING_COUNT = 30
const MARGINS_BY_SEVERITY = ['exceeded', 'low', 'ample'] as const

interface MeterAdvice {
  levelAdvice: LevelAdvice | null
  feedbackMargin: (typeof MARGINS_BY_SEVERITY)[number] | null
}

const NO_ADVICE: MeterAdvice = { levelAdvice: null, feedbackMargin: null }

/** The advice beside the level meter. */
export function createMeter({
  services,
  session,
}: CoreContext & { session: SessionFeature }) {
  const store = createStore(() => NO_ADVICE)
  let levelHistory = EMPTY_LEVEL_HISTORY
  let recentMargins: FeedbackMargin[] = []

  function clearAdvice() {
    levelHistory = EMPTY_LEVEL_HISTORY
    recentMargins = []
    store.setState(NO_ADVICE, true)
  }

  function updateAdvice(status: EngineStatus, margin: FeedbackMargin) {
    levelHistory = reduceLevelHistory(levelHistory, status)
    recentMargins = [...recentMargins, margin].slice(-MARGIN_READING_COUNT)
    const advice = {
      levelAdvice: levelHistory.advice,
      feedbackMargin:
        MARGINS_BY_SEVERITY.find((value) => recentMargins.includes(value)) ??
        null,
    }
    if (!shallow(advice, store.getState())) store.setState(advice)
  }

  const isVoiceActive = () =>
    session.isLive() && !isVoiceMuted(session.store.getState())

  session.store.subscribe((state, previous) => {
    if (!isVoiceActive() || getMicUsage(state) !== getMicUsage(previous)) {
      clearAdvice()
    }
  })
  services.audioEngine.events.on('status', (status) => {
    if (!isVoiceActive()) return
    const usage = getMicUsage(session.store.getState())
    if (usage === 'live') updateAdvice(status, status.feedbackMargin)
    // During playback the mic picks up the loudspeaker and not the user.
    else if (usage !== 'repeat' || status.phraseState === 'playing')
      clearAdvice()
    else updateAdvice(status, 'unknown')
  })

  return { store }
}
