import type { DspHostParameters } from '@belter/dsp'
import {
  createOfflineMixer,
  type OfflineProcessorOptions,
} from '../../dev/offline/createOfflineProcessor'
import {
  computeCents,
  computeMedian,
  sliceSeconds,
  trackF0,
} from '../support/signals'

/** The lowest rate that the module accepts, because these probes need many seconds of speech. */
export const sampleRate = 16000

const SHIFTER_DELAY_SECONDS = 0.008

/** Compares the pitch of the frames from `startSeconds` that are voiced in both signals. */
function measureShift(
  input: Float32Array,
  output: Float32Array,
  startSeconds: number
) {
  const inputTrack = trackF0(
    sliceSeconds(input, sampleRate, startSeconds),
    sampleRate
  )
  const frames = trackF0(
    sliceSeconds(output, sampleRate, startSeconds + SHIFTER_DELAY_SECONDS),
    sampleRate
  )
    .map((outputHz, index) => ({
      outputHz,
      semitones: computeCents(outputHz, inputTrack[index]) / 100,
    }))
    .filter(({ semitones }) => Number.isFinite(semitones))
  const shifts = frames.map(({ semitones }) => semitones)
  const medianSemitones = computeMedian(shifts)
  return {
    frames,
    medianSemitones,
    medianOutputHz: computeMedian(frames.map(({ outputHz }) => outputHz)),
    deviationSemitones: computeMedian(
      shifts.map((semitones) => Math.abs(semitones - medianSemitones))
    ),
  }
}

/** One session of the DSP module, which receives its input in consecutive parts. */
export async function createPitchProbe(
  options: Omit<OfflineProcessorOptions, 'sampleRate'>
) {
  const mixer = await createOfflineMixer({ ...options, sampleRate })
  const processSignal = (samples: Float32Array) =>
    mixer.processSignal(samples).output[0]
  return {
    processSignal,
    setParameters: (parameters: Partial<DspHostParameters>) =>
      mixer.setParameters(parameters),
    /** @param micSamples `voice` with any interference. */
    measureShift: (voice: Float32Array, startSeconds = 0, micSamples = voice) =>
      measureShift(voice, processSignal(micSamples), startSeconds),
  }
}

export type ShiftMeasurement = ReturnType<typeof measureShift>
