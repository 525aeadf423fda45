import type { Emitter, EventsMap } from 'nanoevents'

/** The subscribing half of an emitter. `on` returns the function that unsubscribes. */
export type EventSource<Events extends EventsMap> = Pick<Emitter<Events>, 'on'>
