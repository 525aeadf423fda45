// The module's ABI. A host calls `initialize` once, off the audio thread; nothing allocates after it.
import { MAX_BLOCK_FRAMES, MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../src/abi'
import { Mixer } from './mixer/Mixer'
import { StereoBuffer } from './mixer/StereoBuffer'

let mixer: Mixer | null = null

function getChannelPointer(buffer: StereoBuffer, channelIndex: i32): usize {
  return changetype<usize>(channelIndex == 0 ? buffer.left : buffer.right)
}

export function initialize(sampleRate: f32): void {
  assert(mixer == null, 'initialize must be called once per instance')
  assert(
    sampleRate >= f32(MIN_SAMPLE_RATE) && sampleRate <= f32(MAX_SAMPLE_RATE),
    'sampleRate must be in [MIN_SAMPLE_RATE, MAX_SAMPLE_RATE]'
  )
  mixer = new Mixer(sampleRate)
}

/** This buffer, like each of the others, holds `MAX_BLOCK_FRAMES` f32 samples. */
export function getMicPointer(): usize {
  return changetype<usize>(mixer!.micInput)
}

export function getMusicPointer(channelIndex: i32): usize {
  return getChannelPointer(mixer!.musicInput, channelIndex)
}

export function getOutputPointer(channelIndex: i32): usize {
  return getChannelPointer(mixer!.output, channelIndex)
}

export function getRecordingPointer(channelIndex: i32): usize {
  return getChannelPointer(mixer!.recording, channelIndex)
}

/** `id` is a `ParameterId`. `value` is clamped to its range; NaN and unknown ids are ignored. */
export function setParameter(id: i32, value: f32): void {
  if (!isNaN(value)) mixer!.setParameter(id, value)
}

/** `id` is a `MeasurementId`. An unknown id reads 0. */
export function getMeasurement(id: i32): f32 {
  return mixer!.getMeasurement(id)
}

/**
 * Keeps the feedback reference aligned with the mic. Call it before the affected block.
 * @param frameCount Positive: mic frames dropped. Negative: zero frames inserted.
 */
export function reportMicDiscontinuity(frameCount: i32): void {
  mixer!.reportMicDiscontinuity(frameCount)
}

/** Reads the mic and music buffers, which it leaves unchanged, and writes output and recording. */
export function processBlock(frameCount: i32): void {
  assert(
    frameCount >= 0 && frameCount <= MAX_BLOCK_FRAMES,
    'frameCount must be in [0, MAX_BLOCK_FRAMES]'
  )
  mixer!.processBlock(frameCount)
}
