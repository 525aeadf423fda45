import {
  concatenateSignals,
  createNoise,
  createSilence,
  createSine,
  createSpeech,
} from '../signals'
import { encodeWav } from '../wav/encodeWav'

/** The rate of Chromium's fake input device. */
export const FAKE_MIC_SAMPLE_RATE = 44_100

export interface Tone {
  frequencyHz: number
  rmsDb: number
}

export const QUIET_TONE: Tone = { frequencyHz: 1000, rmsDb: -40 }
/** Directly precedes `NOMINAL_TONE`, which makes a step of 12 dB. */
export const PRE_STEP_TONE: Tone = { frequencyHz: 1000, rmsDb: -32 }
export const NOMINAL_TONE: Tone = { frequencyHz: 1000, rmsDb: -20 }
export const DISTORTION_TONE: Tone = { frequencyHz: 800, rmsDb: -20 }

export const PAUSE_SECONDS = 0.95

const sampleRate = FAKE_MIC_SAMPLE_RATE
const samples = concatenateSignals(
  createSpeech({ sampleRate, durationSeconds: 1.3 }),
  ...[QUIET_TONE, PRE_STEP_TONE, NOMINAL_TONE, DISTORTION_TONE].map((tone) =>
    createSine({ ...tone, sampleRate, durationSeconds: 0.28 })
  ),
  createNoise({ sampleRate, durationSeconds: 0.35 }),
  createSilence({ sampleRate, durationSeconds: PAUSE_SECONDS })
)

export const LOOP_MS = (1000 * samples.length) / sampleRate

/** The file that Chromium repeats as its microphone: a phrase, four tones, white noise and a pause. */
export const createMicLoopWav = () => encodeWav([samples], sampleRate)
