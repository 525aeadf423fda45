import { useStore } from 'zustand'
import { IconBadge } from '@/components/Icon'
import { useFeatures } from '@/features/FeaturesContext'
import { isMicRequested, isVoiceMuted } from '@/features/session/reduceSession'
import { useIsMicDenied } from './useIsMicDenied'

/** A circle that is red while the mic is open, and grey with a crossed mic while it is silenced. */
export function SessionIndicator({ size }: { size: number }) {
  const { session, repeat } = useFeatures()
  const sessionState = useStore(session.store)
  const { state, isLocked } = sessionState
  const isPlayingPhrase = useStore(repeat.store).phraseState === 'playing'
  const isSilenced =
    useIsMicDenied() ||
    isVoiceMuted(sessionState) ||
    state === 'interrupted' ||
    (isLocked && !isMicRequested(sessionState))

  if (isSilenced) {
    return (
      <IconBadge
        name="mic-off"
        size={size}
        color="onFill"
        backgroundColor="neutralFill"
      />
    )
  }
  return (
    <IconBadge
      name={isPlayingPhrase ? 'volume-2' : 'mic'}
      size={size}
      color="onFill"
      backgroundColor={state === 'live' ? 'liveFill' : 'accentFill'}
    />
  )
}
