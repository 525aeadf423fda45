import {
  createControlBlock,
  getControlRate,
} from '../../primitives/ControlClock'
import { ControlSignal } from '../../primitives/ControlSignal'
import {
  computeSmoothingCoefficient,
  convertDbToGain,
  interpolateLinear,
  roundUpToPowerOfTwo,
} from '../../primitives/math'
import { SineOscillator } from '../../primitives/SineOscillator'

/** Enough to keep a held note from ringing on one mode, and under 4 cents of pitch deviation. */
const MODULATION_DEPTH_MS: f32 = 0.25
/** For a line of 50 ms. A shorter line is passed more often, so it damps less per pass. */
const DAMPING_HZ: f32 = 8500

/**
 * One slowly modulated, damped delay of a feedback delay network. It is longer than a control
 * block, so a whole block is read before any of it is written. The loops keep their state in
 * locals: wasm2c checks the bounds of every field access, which is costly for eight lines.
 */
export class ReverbLine {
  /** `readBlock` fills it, the network mixes it in place, and `writeBlock` consumes it. */
  readonly samples: StaticArray<f32> = createControlBlock()
  private readonly delayFrames: ControlSignal = new ControlSignal()
  private readonly buffer: StaticArray<f32>
  private readonly modulator: SineOscillator
  private readonly framesPerMs: f32
  private readonly dampingCoefficient: f32
  private writeIndex: i32 = 0
  private dampedSample: f32 = 0
  private decayGain: f32 = 0

  constructor(
    sampleRate: f32,
    private readonly delayMs: f32,
    modulationHz: f32
  ) {
    const framesPerMs = sampleRate / 1000
    const maxDelayFrames = (delayMs + MODULATION_DEPTH_MS) * framesPerMs
    const dampingHz = DAMPING_HZ * Mathf.sqrt(50 / delayMs)
    this.framesPerMs = framesPerMs
    this.buffer = new StaticArray<f32>(
      roundUpToPowerOfTwo(i32(maxDelayFrames) + 2)
    )
    this.modulator = new SineOscillator(
      getControlRate(sampleRate),
      modulationHz
    )
    this.dampingCoefficient = computeSmoothingCoefficient(
      1000 / (2 * Mathf.PI * dampingHz),
      sampleRate
    )
  }

  reset(): void {
    this.delayFrames.jumpToValue(this.delayMs * this.framesPerMs)
    this.buffer.fill(0)
    this.dampedSample = 0
    this.modulator.reset()
  }

  /** @param decaySeconds Time for low frequencies to fall by 60 dB. */
  setDecayTime(decaySeconds: f32): void {
    this.decayGain = convertDbToGain(
      (-60 * this.delayMs) / (1000 * decaySeconds)
    )
  }

  updateControl(): void {
    this.delayFrames.setTarget(
      (this.delayMs + MODULATION_DEPTH_MS * this.modulator.generateSample()) *
        this.framesPerMs
    )
  }

  readBlock(frameCount: i32): void {
    const samples = this.samples
    const buffer = this.buffer
    const indexMask = buffer.length - 1
    const writeIndex = this.writeIndex
    const dampingCoefficient = this.dampingCoefficient
    const decayGain = this.decayGain
    const delaySignal = this.delayFrames
    let dampedSample = this.dampedSample
    for (let index = 0; index < frameCount; index++) {
      const delayFrames = delaySignal.advanceValue()
      const wholeFrames = i32(delayFrames)
      const readIndex = writeIndex + index - wholeFrames
      const delayed = interpolateLinear(
        buffer[readIndex & indexMask],
        buffer[(readIndex - 1) & indexMask],
        delayFrames - f32(wholeFrames)
      )
      dampedSample += dampingCoefficient * (delayed - dampedSample)
      samples[index] = decayGain * dampedSample
    }
    this.dampedSample = dampedSample
  }

  writeBlock(frameCount: i32): void {
    const samples = this.samples
    const buffer = this.buffer
    const indexMask = buffer.length - 1
    const writeIndex = this.writeIndex
    for (let index = 0; index < frameCount; index++)
      buffer[(writeIndex + index) & indexMask] = samples[index]
    this.writeIndex = (writeIndex + frameCount) & indexMask
  }
}
