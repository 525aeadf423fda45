import type { MicUsageStatus } from '@belter/dsp'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { CoreContext } from '@/features/core/createCore'
import type { EffectsFeature } from '@/features/effects/createEffects'
import type { MusicFeature } from '@/features/music/createMusic'
import type { SessionFeature } from '@/features/session/createSession'
import { getMicUsage } from '@/features/session/reduceSession'
import { t } from '@/i18n'

export interface RepeatContext extends CoreContext {
  session: SessionFeature
  music: MusicFeature
  effects: EffectsFeature
}

const IDLE_STATE: Pick<MicUsageStatus, 'phraseState' | 'hasPhrase'> = {
  phraseState: 'idle',
  hasPhrase: false,
}

/** Follows and replays the phrase that the DSP module holds for Repeat after me or a preview. */
export function createRepeat({
  services: { audioEngine },
  core,
  session,
  music: { playback },
  effects,
}: RepeatContext) {
  const store = createStore(() => IDLE_STATE)
  let replayNumber = 0

  function replayPhrase() {
    audioEngine.setParameters({ replayNumber: ++replayNumber })
  }

  /** A streaming track plays outside the DSP module, which could not tell it from a voice. */
  function pauseStreamingTrack() {
    const { track, isPlaying } = playback.store.getState()
    const isRepeating =
      session.isLive() && getMicUsage(session.store.getState()) === 'repeat'
    if (!isRepeating || !isPlaying || !track?.streamingRef) return
    playback.setPlaying(false)
    core.toasts.showToast(t('session.streamingPaused'))
  }

  audioEngine.events.on('status', ({ phraseState, hasPhrase }) => {
    const state = { phraseState, hasPhrase }
    if (session.isLive() && !shallow(state, store.getState())) {
      store.setState(state)
    }
  })
  session.store.subscribe((state, previous) => {
    if (!session.isLive() || getMicUsage(state) !== getMicUsage(previous)) {
      store.setState(IDLE_STATE, true)
    }
    pauseStreamingTrack()
  })
  playback.store.subscribe(pauseStreamingTrack)
  effects.events.on('effectSelected', replayPhrase)

  return { store, replayPhrase }
}

export type RepeatFeature = ReturnType<typeof createRepeat>
