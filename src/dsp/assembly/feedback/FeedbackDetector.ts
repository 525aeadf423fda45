import { DENORMAL_OFFSET, interpolateLinear } from '../primitives/math'

// Retentions and counts are per hop.
const EVIDENCE_RETENTION: f32 = 0.85
/** Above what the filter gains on a voice alone, whose pitch and reverberation are predictable. */
const ONSET_EVIDENCE: f32 = 0.07
/** Enough together with a correlation peak, a growing tone or a direct sound in the filter. */
const CORROBORATED_EVIDENCE: f32 = 0.012

const CORROBORATING_DIRECT_SHARE: f32 = 0.12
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

  /**
   * @param cancellation See `Observation.measureCancellation`.
   * @param directShare See `PathFilter.measureDirectShare`; 1 for either other corroboration.
   */
  analyzeHop(cancellation: f32, loopPower: f32, directShare: f32): void {
    this.evidence =
      cancellation +
      EVIDENCE_RETENTION * (this.evidence - cancellation) +
      DENORMAL_OFFSET
    const corroboration: f32 = this.hasFeedback
      ? 1
      : Mathf.min(1, directShare / CORROBORATING_DIRECT_SHARE)
    if (
      this.evidence >
      interpolateLinear(ONSET_EVIDENCE, CORROBORATED_EVIDENCE, corroboration)
    )
      this.confirmFeedback()
    else if (this.hasFeedback && loopPower < HARMLESS_LOOP_POWER)
      this.remainingHops--
  }
}
