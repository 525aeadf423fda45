import type {
  FloatTensor,
  InferenceRuntime,
  Stem,
} from '@/services/InferenceRuntime'
import type { DeferCleanup } from './runWithCleanup'
import { buildAnalysisModel, buildSynthesisModel } from './spectralModels'
import { createStereoTensor } from './stereoTensor'
import { OVERLAP_LENGTH } from './tensorContract'

/**
 * Returns a function to call with consecutive segments. It takes `SEGMENT_LENGTH + OVERLAP_LENGTH`
 * samples and returns the first `SEGMENT_LENGTH` of them minus `removalGain` × the vocals.
 */
export async function createSegmentProcessor(
  runtime: InferenceRuntime,
  removalGain: number,
  deferCleanup: DeferCleanup
): Promise<(mixture: FloatTensor) => Promise<FloatTensor>> {
  async function openSession(model: Stem | Uint8Array) {
    const session = await runtime.createSession(model)
    deferCleanup(() => session.release())
    return session
  }
  const vocalNetwork = await openSession('vocals')
  const accompanimentNetwork = await openSession('accompaniment')
  const analysis = await openSession(buildAnalysisModel())
  const synthesis = await openSession(buildSynthesisModel(removalGain))
  let overlap = createStereoTensor(OVERLAP_LENGTH)

  return async (mixture) => {
    const { spectrum, magnitudes } = await analysis.run({ mixture }, [
      'spectrum',
      'magnitudes',
    ])
    const networkInputs = { x: magnitudes }
    const { y: vocals } = await vocalNetwork.run(networkInputs, ['y'])
    const { y: accompaniment } = await accompanimentNetwork.run(networkInputs, [
      'y',
    ])
    const { output, nextOverlap } = await synthesis.run(
      { mixture, spectrum, vocals, accompaniment, overlap },
      ['output', 'nextOverlap']
    )
    overlap = nextOverlap
    return output
  }
}
