import type { RouteType } from '@/services/AudioRouting'
import type { FakeServices } from './createFakeServices'

/** A `late` call takes effect when it answers; an `early` one at once, so its result can be stale. */
const CALL_TIMINGS = {
  'audioEngine.openMic': 'late',
  'audioEngine.closeMic': 'early',
  'audioEngine.restartStreams': 'early',
  'audioRouting.getState': 'early',
  'audioRouting.setExclusive': 'early',
  'fileSystem.getFreeBytes': 'early',
  'mixRecorder.start': 'late',
  'musicPlayer.play': 'late',
  'systemControls.publishState': 'early',
  'systemControls.takeCommands': 'early',
} as const

export const DELAYABLE_NAMES = [...Object.keys(CALL_TIMINGS), 'routeEvent']

type Methods = Record<string, (...args: unknown[]) => Promise<unknown>>

/**
 * Holds back the answers of the service calls in `delayedNames`, and the route events if it
 * includes `routeEvent`, until a test settles them in an order of its choice.
 */
export function createDelayedDevice(
  services: FakeServices,
  delayedNames: string[]
) {
  const { audioEngine, audioRouting } = services
  const pendingCalls: { name: string; settleCall(isFailure: boolean): void }[] =
    []

  const waitForAnswer = (name: string) =>
    new Promise<void>((resolve, reject) =>
      pendingCalls.push({
        name,
        // Taking the commands only empties a list in memory.
        settleCall: (isFailure) =>
          isFailure && name !== 'systemControls.takeCommands'
            ? reject(new Error(`injected failure of ${name}`))
            : resolve(),
      })
    )

  for (const [name, timing] of Object.entries(CALL_TIMINGS)) {
    if (!delayedNames.includes(name)) continue
    const [serviceName, methodName] = name.split('.')
    const service = (services as unknown as Record<string, Methods>)[
      serviceName
    ]
    const method = service[methodName]
    service[methodName] = async (...args) => {
      if (timing === 'late') await waitForAnswer(name)
      const result = await method(...args)
      if (timing === 'early') await waitForAnswer(name)
      return result
    }
  }

  return {
    pendingCalls,
    isPending: (name: string) =>
      pendingCalls.some((call) => call.name === name),

    /** A phone mutes at once, and reports the route that is current after a debounce interval. */
    selectRoute(currentType: RouteType) {
      if (!delayedNames.includes('routeEvent'))
        return audioRouting.selectRoute(currentType)
      audioEngine.setRouteMuted()
      audioRouting.store.setState({ currentType })
      pendingCalls.push({
        name: 'routeEvent',
        settleCall: () =>
          audioRouting.selectRoute(audioRouting.store.getState().currentType),
      })
    },
  }
}
