import { shallow } from 'zustand/shallow'
import type { SessionFeature } from '@/features/session/createSession'
import type { Settings } from '@/features/settings/createSettings'
import type { RoutingState } from '@/services/AudioRouting'

const MAX_SPEAKER_COUNT = 50

/** A route's `id` is no key, because Android assigns a new one at each connection. */
function getSpeakerKey({ currentRoute: { type, name } }: RoutingState): string {
  return type === 'builtin' ? type : `${type}:${name}`
}

/** Keeps the mic gain and master volume for each speaker. A new speaker takes the current values. */
export function connectSpeakerLevels({
  settings,
  session,
}: {
  settings: Settings
  session: SessionFeature
}) {
  let speakerKey = getSpeakerKey(session.routing.store.getState())

  const findSavedLevels = () =>
    settings
      .getState()
      .speakerLevels.find((levels) => levels.speakerKey === speakerKey)

  function saveLevels() {
    const { micGain, masterVolume, speakerLevels } = settings.getState()
    const levels = { speakerKey, micGain, masterVolume }
    const savedLevels = findSavedLevels()
    if (shallow(levels, savedLevels)) return
    const otherLevels = speakerLevels.filter((other) => other !== savedLevels)
    void settings.updateState({
      speakerLevels: [levels, ...otherLevels].slice(0, MAX_SPEAKER_COUNT),
    })
  }

  function restoreLevels() {
    const current = settings.getState()
    const { micGain, masterVolume } = findSavedLevels() ?? current
    if (micGain === current.micGain && masterVolume === current.masterVolume)
      return
    void settings.updateState({ micGain, masterVolume })
  }

  restoreLevels()
  settings.subscribe(({ micGain, masterVolume }, previous) => {
    if (
      micGain !== previous.micGain ||
      masterVolume !== previous.masterVolume
    ) {
      saveLevels()
    }
  })
  session.store.subscribe(() => session.isLive() && saveLevels())
  session.routing.store.subscribe((routingState) => {
    if (getSpeakerKey(routingState) === speakerKey) return
    saveLevels()
    speakerKey = getSpeakerKey(routingState)
    restoreLevels()
  })
}
