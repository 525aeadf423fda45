/** The subscribing half of a nanoevents emitter. */
export interface EventSource<Events> {
  /** Returns the function that unsubscribes. */
  on<Name extends keyof Events>(name: Name, listener: Events[Name]): () => void
}
