import { convertDbToGain, scaleToRmsDb } from './levels'
import { createRandom } from './random'
import {
  synthesizeSyllables,
  VOWEL_FORMANTS,
  type Syllable,
  type Vowel,
} from './synthesizeSyllables'
import {
  createSilence,
  DEFAULT_RMS_DB,
  type SignalOptions,
} from './testSignals'

export interface VoiceOptions extends SignalOptions {
  /** 130 Hz if omitted. */
  f0Hz?: number
  /** 1 for an adult male, about 1.17 for an adult female. */
  formantRatio?: number
  seed?: number
}

const DEFAULT_F0_HZ = 130
const VOWELS = Object.keys(VOWEL_FORMANTS) as Vowel[]
const MELODY_SEMITONES = [-3, 0, 2, 4, 7]
const VIBRATO_HZ = 5.5
const VIBRATO_SEMITONES = 0.15
const MAX_DETUNE_SEMITONES = 0.35

function renderVoice(options: VoiceOptions, syllables: Syllable[]) {
  const {
    sampleRate,
    seed = 1,
    formantRatio = 1,
    rmsDb = DEFAULT_RMS_DB,
  } = options
  const samples = createSilence(options)
  synthesizeSyllables(samples, syllables, { sampleRate, seed, formantRatio })
  return scaleToRmsDb(samples, rmsDb)
}

function createSampler(seed = 1) {
  const getRandom = createRandom(seed)
  return {
    drawUniform: (minimum: number, maximum: number) =>
      minimum + (maximum - minimum) * getRandom(),
    drawElement: <Element>(elements: Element[]) =>
      elements[Math.floor(getRandom() * elements.length)],
  }
}

/** One sustained vowel at a constant pitch. */
export function createVowel(options: VoiceOptions & { vowel?: Vowel }) {
  const { durationSeconds, vowel = 'a', f0Hz = DEFAULT_F0_HZ } = options
  return renderVoice(options, [
    { startSeconds: 0, durationSeconds, vowel, gain: 1, getF0Hz: () => f0Hz },
  ])
}

/** One phrase of syllables with gliding pitch, varying stress, fricatives and gaps of up to 120 ms. */
export function createSpeech(
  options: VoiceOptions & { isWhispered?: boolean }
) {
  const { f0Hz = DEFAULT_F0_HZ, isWhispered } = options
  const { drawUniform, drawElement } = createSampler(options.seed)
  const syllables: Syllable[] = []
  for (let startSeconds = 0; startSeconds < options.durationSeconds;) {
    const isFricative = syllables.length % 4 === 2
    const durationSeconds = isFricative ? 0.1 : drawUniform(0.15, 0.3)
    const startSemitones = drawUniform(-2, 2)
    const semitonesPerSecond = drawUniform(-8, 8)
    syllables.push({
      startSeconds,
      durationSeconds,
      vowel: isFricative ? undefined : drawElement(VOWELS),
      isWhispered,
      gain: convertDbToGain(drawUniform(-4, 4)),
      getF0Hz: (seconds) =>
        f0Hz * 2 ** ((startSemitones + semitonesPerSecond * seconds) / 12),
    })
    startSeconds += durationSeconds + (isFricative ? 0 : drawUniform(0, 0.12))
  }
  return renderVoice(options, syllables)
}

/** A pentatonic melody of held notes with vibrato, each up to 35 cents out of tune with `f0Hz`. */
export function createSinging(options: VoiceOptions) {
  const { f0Hz = DEFAULT_F0_HZ } = options
  const { drawUniform, drawElement } = createSampler(options.seed)
  const notes: Syllable[] = []
  for (let startSeconds = 0; startSeconds < options.durationSeconds;) {
    const durationSeconds = drawUniform(0.4, 0.9)
    const semitones =
      drawElement(MELODY_SEMITONES) +
      drawUniform(-MAX_DETUNE_SEMITONES, MAX_DETUNE_SEMITONES)
    const getF0Hz = (seconds: number) =>
      f0Hz *
      2 **
        ((semitones +
          VIBRATO_SEMITONES * Math.sin(2 * Math.PI * VIBRATO_HZ * seconds)) /
          12)
    notes.push({
      startSeconds,
      durationSeconds,
      getF0Hz,
      vowel: drawElement(VOWELS),
      gain: convertDbToGain(drawUniform(-2, 2)),
    })
    startSeconds += durationSeconds
  }
  return renderVoice(options, notes)
}

/** Five "ha" per second, each a breath and a short vowel, falling in pitch and level over a bout of six. */
export function createLaughter(options: VoiceOptions) {
  const syllables: Syllable[] = []
  for (let index = 0; index < 5 * options.durationSeconds; index++) {
    const gain = convertDbToGain(-1.5 * (index % 6))
    const call = {
      vowel: 'a',
      durationSeconds: 0.08,
      getF0Hz: (seconds: number) => 380 - 20 * (index % 6) - 900 * seconds,
    } as const
    syllables.push(
      { ...call, startSeconds: index / 5, gain: gain / 3, isWhispered: true },
      { ...call, startSeconds: index / 5 + 0.05, gain }
    )
  }
  return renderVoice(options, syllables)
}

/** The babble of 32 talkers: eight voices, each from four points of its phrase. */
export function createCrowd(options: SignalOptions) {
  const crowd = createSilence(options)
  for (let voiceIndex = 0; voiceIndex < 8; voiceIndex++) {
    const voice = createSpeech({
      ...options,
      durationSeconds: 3 + voiceIndex / 7,
      f0Hz: 100 + 18 * voiceIndex,
      seed: 10 + voiceIndex,
    })
    for (let copyIndex = 0; copyIndex < 4; copyIndex++) {
      const offset = Math.floor((copyIndex * voice.length) / 4)
      for (let index = 0; index < crowd.length; index++)
        crowd[index] += voice[(offset + index) % voice.length]
    }
  }
  return scaleToRmsDb(crowd, options.rmsDb ?? DEFAULT_RMS_DB)
}
