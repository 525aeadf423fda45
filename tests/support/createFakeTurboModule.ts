import { createNanoEvents } from 'nanoevents'

/** A TurboModule that has `methods`, an emitter for each of `eventNames`, and `startObserving`. */
export function createFakeTurboModule<Spec>(
  methods: Partial<Spec>,
  eventNames: (keyof Spec & string)[] = []
) {
  const events = createNanoEvents()
  const emitters = eventNames.map((name) => [
    name,
    (listener: (payload: unknown) => void) => events.on(name, listener),
  ])
  return {
    nativeModule: {
      startObserving() {},
      ...Object.fromEntries(emitters),
      ...methods,
    } as Spec,
    emitEvent: (name: keyof Spec & string, payload?: unknown) =>
      events.emit<string>(name, payload),
  }
}
