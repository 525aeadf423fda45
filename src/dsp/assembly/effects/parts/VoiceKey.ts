import { NOMINAL_SPEECH_RMS } from '../../constants'
import { getControlRate } from '../../primitives/ControlClock'

/** −16 dB relative to speech: a breath does not key the radio. */
const MIN_OPEN_RMS: f32 = 0.16 * NOMINAL_SPEECH_RMS
const HYSTERESIS: f32 = 1.5
const OPEN_DELAY_MS: f32 = 32
const STARTUP_MS: f32 = 80
/** Longer than a gap between words, and shorter than a pause between phrases. */
const HANG_MS: f32 = 360
/** 40 ms of speech restores the whole hang time, and a brief peak of room noise does not. */
const PENDING_DECAY_RATE: f32 = HANG_MS / 40
/** −8 dB relative to speech. */
const PHRASE_RMS: f32 = 0.4 * NOMINAL_SPEECH_RMS
const MIN_PHRASE_MS: f32 = 50

export enum KeyEvent {
  None,
  /** Not raised if the effect was selected in mid-phrase. */
  PhraseStarted,
  /** Not raised if the key was opened by something fainter than speech, such as its own burst. */
  PhraseEnded,
}

/** Voice-operated transmit switch. */
export class VoiceKey {
  isOpen: bool = false
  private readonly stepMs: f32
  /** For how long the input has called for the other state. */
  private pendingMs: f32 = 0
  private phraseMs: f32 = 0
  private runningMs: f32 = 0

  constructor(sampleRate: f32) {
    this.stepMs = 1000 / getControlRate(sampleRate)
  }

  reset(): void {
    this.runningMs = 0
    this.enterState(false)
  }

  /** Call once per control block. */
  updateState(inputRms: f32, pauseThreshold: f32): KeyEvent {
    if (this.runningMs < STARTUP_MS) this.runningMs += this.stepMs
    const isChangePending = this.isOpen
      ? inputRms < pauseThreshold
      : inputRms > Mathf.max(MIN_OPEN_RMS, HYSTERESIS * pauseThreshold)
    this.pendingMs = isChangePending
      ? this.pendingMs + this.stepMs
      : Mathf.max(0, this.pendingMs - PENDING_DECAY_RATE * this.stepMs)
    if (this.isOpen && inputRms > PHRASE_RMS) this.phraseMs += this.stepMs
    if (this.pendingMs < (this.isOpen ? HANG_MS : OPEN_DELAY_MS))
      return KeyEvent.None

    const hadPhrase = this.phraseMs >= MIN_PHRASE_MS
    this.enterState(!this.isOpen)
    if (this.isOpen)
      return this.runningMs < STARTUP_MS
        ? KeyEvent.None
        : KeyEvent.PhraseStarted
    return hadPhrase ? KeyEvent.PhraseEnded : KeyEvent.None
  }

  private enterState(isOpen: bool): void {
    this.isOpen = isOpen
    this.pendingMs = 0
    this.phraseMs = 0
  }
}
