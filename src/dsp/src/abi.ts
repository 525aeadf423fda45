// Compiled both as TypeScript and as AssemblyScript, so the module and its hosts share these values.

export const MIN_SAMPLE_RATE = 16000
export const MAX_SAMPLE_RATE = 96000

/** Length of each of the module's sample buffers. */
export const MAX_BLOCK_FRAMES = 4096

/** A longer reported latency is treated as this value. */
export const MAX_ROUND_TRIP_LATENCY_MS = 2400

/** Duration of the voice fade that follows a change of `ParameterId.IsMicOpen`. */
export const MIC_FADE_MS = 50

/** A phrase that reaches this duration ends there, in the `Repeat` and `Preview` usages. */
export const MAX_PHRASE_MS = 20000
export const MAX_PREVIEW_PHRASE_MS = 5000

/** Booleans are encoded as 0 and 1. */
export enum ParameterId {
  MicGain,
  MusicVolume,
  MasterVolume,
  IsMuted,
  /** Index in `EFFECTS` plus one; 0 is no effect. */
  EffectNumber,
  EffectIntensity,
  RoundTripLatencyMs,
  IsMicOpen,
  IsFeedbackControlEnabled,
  IsVoiceCleanupEnabled,
  /** A `PitchModeId`. */
  PitchMode,
  SongNumber,
  /** A `MicUsageId`. */
  MicUsage,
  PreviewEffectNumber,
  PreviewEffectIntensity,
  PhraseNumber,
  ReplayNumber,
}
export const PARAMETER_COUNT = 17

export enum MicUsageId {
  Live,
  Repeat,
  Preview,
  SpeakerTest,
}

export enum PitchModeId {
  Fixed,
  Adaptive,
  InKey,
}

/** Booleans are encoded as 0 and 1. */
export enum MeasurementId {
  Level,
  PeakLevel,
  IsClipping,
  IsHowling,
  ZeroInputMs,
  /** 0 while unknown. */
  MeasuredRoundTripMs,
  /** A `FeedbackMarginId`. */
  FeedbackMargin,
  /** A `PhraseStateId`. */
  PhraseState,
  HasPhrase,
  SpeakerTestDelayMs,
  SpeakerTestGainDb,
  /** A `SpeakerTestStateId`. Hosts publish in id order, so it follows the results that it validates. */
  SpeakerTestState,
}
export const MEASUREMENT_COUNT = 12

export enum FeedbackMarginId {
  Unknown,
  Ample,
  Low,
  Exceeded,
}

export enum PhraseStateId {
  Idle,
  Listening,
  Capturing,
  Playing,
}

export enum SpeakerTestStateId {
  Idle,
  Running,
  Detected,
  Undetected,
}
