import { createNanoEvents } from 'nanoevents'
import { createStore } from 'zustand'
import type {
  SystemCommand,
  SystemControls,
  SystemControlsEvents,
  SystemControlsState,
} from '@/services/SystemControls'

const IDLE_STATE: SystemControlsState = { state: 'idle', startedAtMs: null }

/** @param closeMic What a native Stop does before it informs JavaScript. */
export function createFakeSystemControls(closeMic: () => void) {
  const events = createNanoEvents<SystemControlsEvents>()
  const store = createStore(() => ({
    published: IDLE_STATE,
    level: 0,
    isWatchReachable: true,
    foregroundRequestCount: 0,
  }))
  const commands: SystemCommand[] = []
  let commandCount = 0

  const systemControls: SystemControls = {
    events,
    publishState: async (published) => store.setState({ published, level: 0 }),
    publishLevel: (level) => store.setState({ level }),
    isWatchReachable: () => store.getState().isWatchReachable,
    takeCommands: async () => commands.splice(0),
    requestForeground: async () =>
      store.setState((state) => ({
        foregroundRequestCount: state.foregroundRequestCount + 1,
      })),
  }

  return {
    ...systemControls,
    store,
    sendCommand(
      action: SystemCommand['action'],
      overrides?: Partial<SystemCommand>
    ) {
      if (action === 'stop') {
        closeMic()
        store.setState({ published: IDLE_STATE, level: 0 })
      }
      commands.push({
        id: `command-${++commandCount}`,
        action,
        issuedAtMs: Date.now(),
        ...overrides,
      })
      events.emit('commandQueued')
    },
  }
}
