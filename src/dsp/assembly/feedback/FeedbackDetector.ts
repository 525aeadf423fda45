import { DENORMAL_OFFSET } from '../primitives/math'

// Retentions and counts are per hop.
const EVIDENCE_RETENTION: f32 = 0.85
/** Above what the filter gains on a voice alone, whose pitch and reverberation are predictable. */
const ONSET_EVIDENCE: f32 = 0.07
/** Enough when the delay estimator also finds a direct sound at the start of the filter. */
const CORROBORATED_EVIDENCE: f32 = 0.012

const RELEASE_HOPS: i32 = 200
/** A path with less loop power (−15 dB) cannot howl, even at its peaks. */
const HARMLESS_LOOP_POWER: f32 = 0.03

/** Decides whether the mic hears the loudspeaker. Until it does, the voice is left untouched. */
export class FeedbackDetector {
  private evidence: f32 = 0
  private remainingHops: i32 = 0

  get hasFeedback(): bool {
    return this.remainingHops > 0
  }

  /** Whether the filter matches the path at present. */
  get isCancelling(): bool {
    return this.evidence > ONSET_EVIDENCE
  }

  reset(): void {
    this.evidence = 0
    this.remainingHops = 0
  }

  confirmFeedback(): void {
    this.remainingHops = RELEASE_HOPS
  }

  /** @param cancellation See `Observation.measureCancellation`. */
  analyzeHop(cancellation: f32, loopPower: f32, hasDirectSound: bool): void {
    this.evidence =
      cancellation +
      EVIDENCE_RETENTION * (this.evidence - cancellation) +
      DENORMAL_OFFSET
    if (
      this.evidence >
      (this.hasFeedback || hasDirectSound
        ? CORROBORATED_EVIDENCE
        : ONSET_EVIDENCE)
    )
      this.confirmFeedback()
    else if (this.hasFeedback && loopPower < HARMLESS_LOOP_POWER)
      this.remainingHops--
  }
}
