export type SessionErrorCause = 'start-failed' | 'engine-failed'

export interface Session {
  state: 'idle' | 'starting' | 'live' | 'interrupted' | 'error'
  /** Unix time in milliseconds. It is kept across an interruption. */
  startedAtMs: number | null
  errorCause: SessionErrorCause | null
  isMuted: boolean
  isLocked: boolean
}

export type SessionEvent =
  | { type: 'startRequested' }
  | { type: 'engineStarted'; nowMs: number }
  | { type: 'engineFailed'; cause: SessionErrorCause }
  | { type: 'interruptionBegan' }
  | { type: 'stopRequested' }
  | { type: 'muteToggled' }
  | { type: 'lockChanged'; isLocked: boolean }

export const IDLE_SESSION: Session = {
  state: 'idle',
  startedAtMs: null,
  errorCause: null,
  isMuted: false,
  isLocked: false,
}

export function isMicRequested({ state }: Session): boolean {
  return state === 'starting' || state === 'live'
}

/** Returns `session` itself if `event` does not apply in its state. */
export function reduceSession(session: Session, event: SessionEvent): Session {
  // Only the slide releases the lock, so it outlasts the session.
  const endedSession = { ...IDLE_SESSION, isLocked: session.isLocked }
  switch (event.type) {
    case 'startRequested':
      if (isMicRequested(session)) return session
      return { ...session, state: 'starting', errorCause: null }
    case 'engineStarted':
      if (session.state !== 'starting') return session
      return {
        ...session,
        state: 'live',
        startedAtMs: session.startedAtMs ?? event.nowMs,
      }
    case 'engineFailed':
      if (!isMicRequested(session)) return session
      // The system can refuse a resume while the call lasts or the app is in the background.
      if (event.cause === 'start-failed' && session.startedAtMs !== null)
        return { ...session, state: 'interrupted', errorCause: event.cause }
      return { ...endedSession, state: 'error', errorCause: event.cause }
    case 'interruptionBegan':
      if (!isMicRequested(session)) return session
      return { ...session, state: 'interrupted' }
    case 'stopRequested':
      return session.state === 'idle' ? session : endedSession
    case 'muteToggled':
      if (session.state !== 'live') return session
      return { ...session, isMuted: !session.isMuted }
    case 'lockChanged':
      if (event.isLocked && session.state !== 'live') return session
      return { ...session, isLocked: event.isLocked }
  }
}
