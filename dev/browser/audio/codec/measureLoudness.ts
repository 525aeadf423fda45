import {
  CODEC_SAMPLE_RATE,
  type Loudness,
  type PcmReader,
} from '@/services/AudioCodec'

/** The standard's high shelf and high-pass at 44.1 kHz, as b0, b1, b2, a1 and a2. */
const K_WEIGHTING = [
  [1.5308412301, -2.6509799952, 1.1690790799, -1.6636551133, 0.7125954281],
  [1, -2, 1, -1.9891696736, 0.9891990358],
]
const STEP_FRAMES = CODEC_SAMPLE_RATE / 10
const STEPS_PER_BLOCK = 4
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

const convertToLufs = (power: number) => -0.691 + 10 * Math.log10(power)
const computeMean = (values: number[]) =>
  values.reduce((sum, value) => sum + value) / values.length
const applyGate = (powers: number[], gateLufs: number) =>
  powers.filter((power) => convertToLufs(power) > gateLufs)

function createBiquad([b0, b1, b2, a1, a2]: number[]) {
  const state = new Float64Array(2)
  return (input: number) => {
    const output = b0 * input + state[0]
    state[0] = b1 * input - a1 * output + state[1]
    state[1] = b2 * input - a2 * output
    return output
  }
}

function computeIntegratedLufs(stepPowers: number[]): number | null {
  const blockPowers = stepPowers
    .slice(STEPS_PER_BLOCK - 1)
    .map((_, index) =>
      computeMean(stepPowers.slice(index, index + STEPS_PER_BLOCK))
    )
  const audiblePowers = applyGate(blockPowers, ABSOLUTE_GATE_LUFS)
  if (audiblePowers.length === 0) return null
  const gateLufs = convertToLufs(computeMean(audiblePowers)) + RELATIVE_GATE_LU
  return convertToLufs(computeMean(applyGate(audiblePowers, gateLufs)))
}

/** ITU-R BS.1770-4, as the phone's `LoudnessMeter` computes it. Reads `reader` to its end. */
export async function measureLoudness(reader: PcmReader): Promise<Loudness> {
  const channelFilters = [
    K_WEIGHTING.map(createBiquad),
    K_WEIGHTING.map(createBiquad),
  ]
  const stepPowers: number[] = []
  let peak = 0
  for (;;) {
    const pcm = await reader.readFrames(STEP_FRAMES)
    let energy = 0
    for (const [
      index,
      [applyShelf, applyHighPass],
    ] of channelFilters.entries()) {
      for (const value of pcm[index]) {
        const sample = Number.isFinite(value) ? value : 0
        peak = Math.max(peak, Math.abs(sample))
        energy += applyHighPass(applyShelf(sample)) ** 2
      }
    }
    if (pcm[0].length < STEP_FRAMES) {
      return { integratedLufs: computeIntegratedLufs(stepPowers), peak }
    }
    stepPowers.push(energy / STEP_FRAMES)
  }
}
