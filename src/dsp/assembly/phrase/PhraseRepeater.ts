import {
  MAX_PHRASE_MS,
  MAX_PREVIEW_PHRASE_MS,
  PhraseStateId,
} from '../../src/abi'
import { getControlRate } from '../primitives/ControlClock'
import { SpectralGrid } from '../spectral/SpectralGrid'
import { PhraseBuffer } from './PhraseBuffer'
import { PhraseSegmenter } from './PhraseSegmenter'
import { VoiceLevelDetector } from './VoiceLevelDetector'
import { getStepFrames, getStepRate } from './WeightedSpectrum'

/** An effect's tail has ended once it stays 35 dB under the playback's peak. */
const TAIL_END_RATIO: f32 = 0.018
/** Longer than the gap between the repeats of Echo. */
const TAIL_GAP_MS: f32 = 250
/** An effect's own noise can stay above the tail's threshold. */
const MAX_TAIL_MS: f32 = 3000

/**
 * Plays each phrase back when it ends. The mic is ignored until the playback and the effect's tail
 * have made the round trip. If they take longer than is known, `VoiceLevelDetector` rejects them.
 */
export class PhraseRepeater {
  private readonly detector: VoiceLevelDetector
  private readonly segmenter: PhraseSegmenter
  private readonly stepFrames: i32
  private readonly controlBlockMs: f32
  private isPreview: bool = false
  private isPlaybackRequested: bool = false
  private playbackPeak: f32 = 0
  private sincePlaybackMs: f32 = 0
  private sinceTailMs: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly buffer: PhraseBuffer
  ) {
    const grid = new SpectralGrid(sampleRate)
    this.detector = new VoiceLevelDetector(grid)
    this.segmenter = new PhraseSegmenter(getStepRate(grid))
    this.stepFrames = getStepFrames(grid)
    this.controlBlockMs = 1000 / getControlRate(sampleRate)
  }

  get state(): PhraseStateId {
    if (this.buffer.isPlaybackAudible) return PhraseStateId.Playing
    if (this.isPreview && this.buffer.hasPhrase) return PhraseStateId.Idle
    return this.segmenter.isCapturing
      ? PhraseStateId.Capturing
      : PhraseStateId.Listening
  }

  /** @param isPreview Takes one short phrase, and no other until that is discarded. */
  reset(isPreview: bool): void {
    this.isPreview = isPreview
    this.isPlaybackRequested = false
    this.buffer.reset()
    this.detector.reset()
    this.segmenter.reset()
  }

  requestPlayback(): void {
    this.isPlaybackRequested = true
    this.buffer.fadeOutPlayback()
  }

  updateControl(isMuted: bool, roundTripMs: f32): void {
    const state = this.state
    const isListening =
      !isMuted && state != PhraseStateId.Playing && state != PhraseStateId.Idle
    if (this.detector.updateLevels(this.buffer.isPlaybackAudible)) {
      this.segmenter.pushLevels(
        this.detector.levelDb,
        this.detector.voiceLevelDb
      )
      if (isListening) this.captureEndedPhrase()
      else this.segmenter.excludeHistory()
    }
    this.updatePlayback(roundTripMs)
  }

  /** @param voiceSamples After the effect. @param outputSamples What the loudspeaker plays. */
  analyzeBlock(
    micSamples: StaticArray<f32>,
    voiceSamples: StaticArray<f32>,
    outputSamples: StaticArray<f32>,
    frameCount: i32
  ): void {
    this.detector.pushBlock(micSamples, outputSamples, frameCount)
    if (this.sincePlaybackMs > MAX_TAIL_MS) return
    for (let index = 0; index < frameCount; index++) {
      const magnitude = Mathf.abs(voiceSamples[index])
      if (magnitude > this.playbackPeak) this.playbackPeak = magnitude
      if (magnitude > TAIL_END_RATIO * this.playbackPeak) this.sinceTailMs = 0
    }
  }

  private captureEndedPhrase(): void {
    const segmenter = this.segmenter
    if (
      !segmenter.findPhrase(
        f32(this.isPreview ? MAX_PREVIEW_PHRASE_MS : MAX_PHRASE_MS)
      )
    )
      return
    const ageFrames = (segmenter.startAge + 1) * this.stepFrames
    this.buffer.storePhrase(
      ageFrames,
      ageFrames - segmenter.endAge * this.stepFrames
    )
    this.requestPlayback()
  }

  private updatePlayback(roundTripMs: f32): void {
    const buffer = this.buffer
    if (this.isPlaybackRequested && !buffer.isPlaying) {
      this.isPlaybackRequested = false
      this.playbackPeak = 0
      buffer.startPlayback()
    }
    this.sinceTailMs += this.controlBlockMs
    this.sincePlaybackMs += this.controlBlockMs
    if (buffer.isPlaying) {
      buffer.isPlaybackAudible = true
      this.sincePlaybackMs = 0
    } else if (
      Mathf.min(this.sincePlaybackMs, this.sinceTailMs - TAIL_GAP_MS) >
      roundTripMs
    ) {
      buffer.isPlaybackAudible = false
    }
  }
}
