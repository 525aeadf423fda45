import type { MicUsage } from '@belter/dsp'

export type SessionErrorCause = 'start-failed' | 'engine-failed'
export type MicMode = 'live' | 'repeat'
/** A short use of the mic that overrides the mode. */
export type MicTask = Exclude<MicUsage, MicMode>
export type WarningAnswer = 'confirm' | 'repeat' | 'cancel'

export interface Session {
  state: 'idle' | 'starting' | 'live' | 'interrupted' | 'error'
  /** Unix time in milliseconds. It is kept across an interruption. */
  startedAtMs: number | null
  errorCause: SessionErrorCause | null
  /** The streams failed in the background, so the session resumes in the foreground. */
  isForegroundRequired: boolean
  /** The output whose loss ended the last session, until the next start or external output. */
  lostRouteName: string | null
  mode: MicMode
  task: MicTask | null
  /** `task` opened the mic, so the session ends with it. */
  isTaskOnly: boolean
  /** The user's mute. `isVoiceMuted` includes the other causes. */
  isMuted: boolean
  isLocked: boolean
  isRecordingPlaying: boolean
  /** The output is the built-in speaker and the feedback warning is enabled. */
  hasFeedbackRisk: boolean
  isSpeakerConfirmed: boolean
  /** The user's request that waits for an answer to the speaker warning. */
  pendingEvent: SessionEvent | null
}

export type SessionEvent =
  | { type: 'startRequested' }
  | { type: 'stopRequested' }
  | { type: 'modeChanged'; mode: MicMode }
  | { type: 'taskStarted'; task: MicTask }
  | { type: 'taskEnded'; task: MicTask }
  | { type: 'warningAnswered'; answer: WarningAnswer }
  | { type: 'muteToggled' }
  | { type: 'lockChanged'; isLocked: boolean }
  | { type: 'engineStarted'; nowMs: number }
  | { type: 'engineFailed'; cause: SessionErrorCause; isForeground: boolean }
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded' }
  | { type: 'routeLost'; routeName: string }
  | { type: 'externalRouteSelected' }
  | { type: 'outputChanged'; hasFeedbackRisk: boolean }
  | { type: 'recordingPlaybackChanged'; isPlaying: boolean }

/** The fields that the end of a session resets. Only the slide releases the lock. */
const ENDED_FIELDS = {
  state: 'idle',
  startedAtMs: null,
  errorCause: null,
  isForegroundRequired: false,
  task: null,
  isTaskOnly: false,
  isMuted: false,
  isSpeakerConfirmed: false,
  pendingEvent: null,
} satisfies Partial<Session>

export const IDLE_SESSION: Session = {
  ...ENDED_FIELDS,
  lostRouteName: null,
  mode: 'live',
  isLocked: false,
  isRecordingPlaying: false,
  hasFeedbackRisk: false,
}

export function isMicRequested({ state }: Session): boolean {
  return state === 'starting' || state === 'live'
}

/** Only `live` passes the mic to the output while it is open, so only it can feed back. */
export function getMicUsage({ task, mode }: Session): MicUsage {
  return task ?? mode
}

/** True while the live voice would reach a built-in speaker that the user has not confirmed. */
export function isVoiceBlocked(session: Session): boolean {
  return (
    isMicRequested(session) &&
    getMicUsage(session) === 'live' &&
    session.hasFeedbackRisk &&
    !session.isSpeakerConfirmed
  )
}

export function isVoiceMuted(session: Session): boolean {
  if (session.task) return false
  return (
    session.isMuted ||
    (session.isRecordingPlaying && isMicRequested(session)) ||
    isVoiceBlocked(session)
  )
}

export function isSpeakerWarningOpen(session: Session): boolean {
  return session.pendingEvent !== null || isVoiceBlocked(session)
}

/** True for a request of the user that would block the voice. */
export function requiresConfirmation(
  session: Session,
  event: SessionEvent
): boolean {
  return (
    (event.type === 'startRequested' || event.type === 'modeChanged') &&
    !isVoiceBlocked(session) &&
    isVoiceBlocked(applyEvent(session, event))
  )
}

function requestMic(session: Session): Session {
  if (isMicRequested(session)) return session
  return {
    ...session,
    state: 'starting',
    errorCause: null,
    lostRouteName: null,
  }
}

function applyWarningAnswer(session: Session, answer: WarningAnswer): Session {
  const { pendingEvent } = session
  const answered = { ...session, pendingEvent: null }
  if (answer === 'cancel') {
    return pendingEvent ? answered : { ...session, ...ENDED_FIELDS }
  }
  const requested = pendingEvent ? applyEvent(answered, pendingEvent) : answered
  return answer === 'repeat'
    ? { ...requested, mode: 'repeat' }
    : { ...requested, isSpeakerConfirmed: true }
}

function applyFailure(
  session: Session,
  errorCause: SessionErrorCause,
  isForeground: boolean
): Session {
  // The system refuses the streams while a call lasts, and can refuse them in the background.
  const isRefusal =
    !isForeground ||
    (errorCause === 'start-failed' && !session.isForegroundRequired)
  if (!isRefusal || session.startedAtMs === null || session.isTaskOnly) {
    return { ...session, ...ENDED_FIELDS, state: 'error', errorCause }
  }
  return {
    ...session,
    state: 'interrupted',
    task: null,
    errorCause,
    isForegroundRequired: !isForeground,
  }
}

function applyEvent(session: Session, event: SessionEvent): Session {
  const endedSession = { ...session, ...ENDED_FIELDS }
  const hasEnded = session.state === 'idle' || session.state === 'error'
  switch (event.type) {
    case 'startRequested':
      return requestMic({ ...session, task: null, isTaskOnly: false })
    case 'stopRequested':
      return endedSession
    case 'modeChanged':
      return { ...session, mode: event.mode }
    case 'taskStarted':
      if (isMicRequested(session)) return { ...session, task: event.task }
      return requestMic({ ...endedSession, task: event.task, isTaskOnly: true })
    case 'taskEnded':
      if (session.task !== event.task) return session
      return session.isTaskOnly ? endedSession : { ...session, task: null }
    case 'warningAnswered':
      return applyWarningAnswer(session, event.answer)
    case 'muteToggled':
      if (session.state !== 'live') return session
      return { ...session, isMuted: !session.isMuted }
    case 'lockChanged':
      if (event.isLocked && session.state !== 'live') return session
      return { ...session, isLocked: event.isLocked }
    case 'engineStarted':
      if (session.state !== 'starting') return session
      return {
        ...session,
        state: 'live',
        startedAtMs: session.startedAtMs ?? event.nowMs,
        isForegroundRequired: false,
      }
    case 'engineFailed':
      if (!isMicRequested(session)) return session
      return applyFailure(session, event.cause, event.isForeground)
    case 'interruptionBegan':
      if (session.isTaskOnly) return endedSession
      if (hasEnded) return session
      return {
        ...session,
        state: 'interrupted',
        task: null,
        errorCause: null,
        isForegroundRequired: false,
      }
    case 'interruptionEnded':
      return session.state === 'interrupted' ? requestMic(session) : session
    case 'routeLost':
      if (hasEnded || session.isTaskOnly) return endedSession
      return { ...endedSession, lostRouteName: event.routeName }
    case 'externalRouteSelected':
      return { ...session, lostRouteName: null }
    case 'outputChanged':
      return { ...session, hasFeedbackRisk: event.hasFeedbackRisk }
    case 'recordingPlaybackChanged':
      return { ...session, isRecordingPlaying: event.isPlaying }
  }
}

export function reduceSession(session: Session, event: SessionEvent): Session {
  if (requiresConfirmation(session, event)) {
    return { ...session, pendingEvent: event }
  }
  const next = applyEvent(session, event)
  // The request is dropped, not applied: a speaker that connects later must not open the mic.
  const isPendingEventObsolete =
    next.pendingEvent && !requiresConfirmation(next, next.pendingEvent)
  return isPendingEventObsolete ? { ...next, pendingEvent: null } : next
}
