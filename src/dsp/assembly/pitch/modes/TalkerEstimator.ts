import { getControlRate } from '../../primitives/ControlClock'
import { clampAround, convertGainToDb } from '../../primitives/math'
import { convertHzToPitch } from '../semitones'
import { VoiceAnalyzer } from '../VoiceAnalyzer'
import { ChangeDetector } from './ChangeDetector'
import { PitchHistogram } from './PitchHistogram'
import { OBSERVATION_SECONDS, TalkerGate } from './TalkerGate'

/** Between the usual ranges of men and women. */
const INITIAL_HZ: f32 = 150
/** Time constant of the histogram, in voiced sound. */
const MEMORY_SECONDS: f32 = 8
/** Bounds the weight of a source that may be music, so that a voice soon outweighs it. */
const FLAT_SOURCE_MEMORY_SECONDS: f32 = 2
/** 100 ms: past the scoop into a first note. */
const ONSET_OBSERVATION_COUNT: i32 = 10
/** Speech, with gaps of up to `MAX_GAP_SECONDS`, after which the estimate is held. */
const SETTLING_SECONDS: f32 = 0.95
const MAX_GAP_SECONDS: f32 = 0.3
const MIN_SETTLED_WEIGHT_SECONDS: f32 = 0.25
/** A phrase starts high, so the first second lies this far above the talker's median. */
const DECLINATION_SEMITONES: f32 = 1.4
/** Girl aims at 250 Hz, and this deviation keeps it within 200–320 Hz. */
const HYSTERESIS_SEMITONES: f32 = 3
/** Per observation: a change of talker glides an octave in 200 ms. */
const MAX_SLEW_SEMITONES: f32 = 0.6

/**
 * Estimates the median pitch of the person who holds the mic. It has a first value 20 ms after the
 * tracker locks, and starts again when someone else takes over.
 */
export class TalkerEstimator {
  medianPitch: f32 = convertHzToPitch(INITIAL_HZ)
  /** `medianPitch` with hysteresis. A shift that followed every phrase would undo the intonation. */
  heldPitch: f32 = convertHzToPitch(INITIAL_HZ)
  private readonly gate: TalkerGate = new TalkerGate()
  private readonly histogram: PitchHistogram = new PitchHistogram()
  private readonly riseDetector: ChangeDetector = new ChangeDetector(1)
  private readonly fallDetector: ChangeDetector = new ChangeDetector(-1)
  private readonly blocksPerObservation: i32
  private blockCount: i32 = 0
  private powerSum: f32 = 0
  private targetPitch: f32 = convertHzToPitch(INITIAL_HZ)
  private observationCount: i32 = 0
  private speechSeconds: f32 = 0
  private gapSeconds: f32 = Infinity

  constructor(private readonly sampleRate: f32) {
    this.blocksPerObservation = i32(
      Mathf.round(OBSERVATION_SECONDS * getControlRate(sampleRate))
    )
  }

  /** The estimate rests on more than the onset of a first syllable. */
  get isReliable(): bool {
    return this.observationCount > ONSET_OBSERVATION_COUNT
  }

  /** False while the source may be music or hum. */
  get isVoice(): bool {
    return this.gate.isVoice
  }

  /** The next syllable replaces the estimate. The level that tells it from music is kept. */
  restartEstimate(): void {
    this.histogram.reset()
    this.resetDetectors()
    this.observationCount = 0
    this.speechSeconds = 0
  }

  updateControl(analyzer: VoiceAnalyzer): void {
    this.powerSum += analyzer.power
    if (++this.blockCount < this.blocksPerObservation) return
    const pitch = convertHzToPitch(this.sampleRate / analyzer.periodFrames)
    const weight = this.gate.weightObservation(
      pitch,
      analyzer.isVoiced ? analyzer.periodicity : 0,
      convertGainToDb(this.powerSum / f32(this.blockCount)) / 2
    )
    this.blockCount = 0
    this.powerSum = 0

    if (this.gate.isNewSource) this.restartEstimate()
    this.gapSeconds = weight > 0 ? 0 : this.gapSeconds + OBSERVATION_SECONDS
    if (this.gapSeconds < MAX_GAP_SECONDS)
      this.speechSeconds += OBSERVATION_SECONDS
    if (weight > 0) this.addObservation(pitch, weight * OBSERVATION_SECONDS)
    this.heldPitch = this.isReliable
      ? clampAround(this.targetPitch, this.heldPitch, MAX_SLEW_SEMITONES)
      : this.targetPitch
  }

  private addObservation(pitch: f32, weightSeconds: f32): void {
    const histogram = this.histogram
    const memorySeconds = this.isVoice
      ? MEMORY_SECONDS
      : FLAT_SOURCE_MEMORY_SECONDS
    histogram.scaleWeights(1 - OBSERVATION_SECONDS / memorySeconds)
    histogram.addPitch(pitch, weightSeconds)
    const medianPitch = histogram.computeMedian()
    this.medianPitch = medianPitch
    this.observationCount++
    if (
      this.speechSeconds < SETTLING_SECONDS ||
      histogram.totalWeight < MIN_SETTLED_WEIGHT_SECONDS
    )
      this.targetPitch = medianPitch - DECLINATION_SEMITONES
    else if (this.riseDetector.detectChange(pitch, medianPitch, weightSeconds))
      this.replaceHistogram(this.riseDetector.histogram)
    else if (this.fallDetector.detectChange(pitch, medianPitch, weightSeconds))
      this.replaceHistogram(this.fallDetector.histogram)
    else
      this.targetPitch = clampAround(
        this.targetPitch,
        medianPitch,
        HYSTERESIS_SEMITONES
      )
  }

  private replaceHistogram(histogram: PitchHistogram): void {
    this.histogram.copyFrom(histogram)
    this.medianPitch = histogram.computeMedian()
    this.targetPitch = this.medianPitch - DECLINATION_SEMITONES
    this.resetDetectors()
  }

  private resetDetectors(): void {
    this.riseDetector.reset()
    this.fallDetector.reset()
  }
}
