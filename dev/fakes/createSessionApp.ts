import { createFakeServices } from './createFakeServices'
import { createTestApp, flushPromises } from './createTestApp'

/** A test app with the steps and observations that the tests of the session share. */
export async function createSessionApp(services = createFakeServices()) {
  const app = await createTestApp({ services, isPro: true })
  const { deviceStore } = services
  const engine = services.audioEngine.state
  return {
    ...app,
    engine,
    isAwake: () => deviceStore.getState().isWakeLockEnabled,
    setForeground: (isForeground: boolean) =>
      deviceStore.setState({ isForeground }),
    getConfirmation: () => app.core.confirmations.store.getState().confirmation,
    /** Whether the engine passes the mic to the output. */
    isVoiceAudible: () =>
      engine.isMicOpen &&
      !engine.isRouteMuted &&
      !engine.parameters.isMuted &&
      engine.parameters.micUsage === 'live',

    /** Resolves to the settled session state, and whether the mic is open. */
    async getState() {
      await flushPromises()
      return [app.session.store.getState().state, engine.isMicOpen]
    },

    /** Leaves the session in starting, and resolves to the function that lets the mic open. */
    async beginStart() {
      let finishOpen = () => {}
      const { beforeOpen } = engine
      engine.beforeOpen = () =>
        new Promise<void>((resolve) => (finishOpen = resolve))
      void app.session.startSession()
      await flushPromises()
      engine.beforeOpen = beforeOpen
      return finishOpen
    },
  }
}
