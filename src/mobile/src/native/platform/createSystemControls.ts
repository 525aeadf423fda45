import { createNanoEvents } from 'nanoevents'
import type { Spec } from '@/native/specs/NativeSystemControls'
import type {
  SystemControls,
  SystemControlsEvents,
} from '@/services/SystemControls'

export function createSystemControls(nativeModule: Spec): SystemControls {
  const events = createNanoEvents<SystemControlsEvents>()
  nativeModule.onCommandQueued(() => events.emit('commandQueued'))
  nativeModule.startObserving()

  return {
    publishState: ({ state, startedAtMs }) =>
      nativeModule.publishState(state, startedAtMs ?? 0),
    publishLevel: (level) => nativeModule.publishLevel(level),
    isWatchReachable: () => nativeModule.isWatchReachable(),
    takeCommands: () => nativeModule.takeCommands(),
    requestForeground: () => nativeModule.requestForeground(),
    events,
  }
}
