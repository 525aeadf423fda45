// The canceller runs at a decimated rate. In this directory "frames" count the host's rate, and
// "samples" and "taps" count the decimated rate. Times and frequencies hold at `NOMINAL_RATE`, and
// scale with the decimated rate.
import { convertDbToGain } from '../primitives/math'

export const NOMINAL_RATE: f32 = 16000

/** Length of the resampling kernels. They are flat up to `BAND_EDGE_BIN`. */
export const KERNEL_TAPS: i32 = 32

/** Feedback is predicted one block (4 ms) at a time, which bounds the shortest loop delay. */
export const BLOCK_SAMPLES: i32 = 64

/** The analysis window (64 ms) resolves the harmonics of a low voice. */
export const WINDOW_SAMPLES: i32 = 1024
export const BIN_COUNT: i32 = WINDOW_SAMPLES / 2
export const BIN_HZ: f32 = NOMINAL_RATE / f32(WINDOW_SAMPLES)

/** Broadband statistics start here (250 Hz), above hum and handling noise. */
export const LOW_EDGE_BIN: i32 = 16
/** A voice has most of its power below this (1.25 kHz). */
export const VOICE_END_BIN: i32 = 80
/** End of the cancelled band (6.75 kHz). */
export const BAND_EDGE_BIN: i32 = 432

/** The filter adapts once per hop (16 ms), in partitions of the same length. */
export const HOP_SAMPLES: i32 = 256
export const HOP_SECONDS: f32 = f32(HOP_SAMPLES) / NOMINAL_RATE
export const BLOCKS_PER_HOP: i32 = HOP_SAMPLES / BLOCK_SAMPLES

/** The work of one hop is divided into steps of this length, which evens out the CPU load. */
export const STEP_SAMPLES: i32 = 8
/** One step is spare, for the window of a skipped hop. */
export const STEP_COUNT: i32 = HOP_SAMPLES / STEP_SAMPLES - 1

/** The analysis window is convolved with the filter in segments that are one window long. */
export const PARTITIONS_PER_SEGMENT: i32 = WINDOW_SAMPLES / HOP_SAMPLES

/** The early part of the filter (128 ms) follows the phone's motion. */
export const EARLY_SEGMENT_COUNT: i32 = 2
export const EARLY_PARTITION_COUNT: i32 =
  EARLY_SEGMENT_COUNT * PARTITIONS_PER_SEGMENT
export const EARLY_TAPS: i32 = EARLY_SEGMENT_COUNT * WINDOW_SAMPLES

/** The bulk delay keeps the direct sound near this tap (3 ms). */
export const DIRECT_TAP: i32 = 48
/** Centre of the first partition, between the direct sound and the first reflections. */
export const PARTITION_CENTER_TAP: i32 = 96

/** Power ratio from one partition to the next, for a reverberation time of 3 s. */
export const MAX_REVERBERATION_DECAY: f32 = 0.93

/** Bin power of white noise at −115 dBFS. Weaker signals count as silence. */
export const MIN_BIN_POWER: f32 = 1e-9

export function getDecimationFactor(sampleRate: f32): i32 {
  return i32(Mathf.ceil(sampleRate / NOMINAL_RATE))
}

/** Coefficient of a one-pole average that is updated once per hop. */
export function computeHopCoefficient(timeConstantMs: f32): f32 {
  return 1 / (1 + timeConstantMs / (1000 * HOP_SECONDS))
}

export function convertDbToPower(decibels: f32): f32 {
  return convertDbToGain(2 * decibels)
}
