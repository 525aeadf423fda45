// Retentions and counts are per hop.
const EVIDENCE_RETENTION: f32 = 0.85
/** Above what the filter gains on a voice alone, whose pitch and reverberation are predictable. */
const ONSET_EVIDENCE: f32 = 0.05
const SUSTAIN_EVIDENCE: f32 = 0.015
const RELEASE_HOPS: i32 = 200
/** A path with less loop power (−15 dB) cannot howl, even at its peaks. */
const HARMLESS_LOOP_POWER: f32 = 0.03

/** Decides whether the mic hears the loudspeaker. Until it does, the voice is left untouched. */
export class FeedbackDetector {
  evidence: f32 = 0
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

  /** @param cancellation See `Observation.measureCancellation`. */
  analyzeHop(cancellation: f32, loopPower: f32): void {
    this.evidence =
      cancellation + EVIDENCE_RETENTION * (this.evidence - cancellation)
    if (this.evidence > (this.hasFeedback ? SUSTAIN_EVIDENCE : ONSET_EVIDENCE))
      this.remainingHops = RELEASE_HOPS
    else if (this.hasFeedback && loopPower < HARMLESS_LOOP_POWER)
      this.remainingHops--
  }
}
