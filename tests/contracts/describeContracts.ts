import { describe, vi } from 'vitest'
import { defineCodecContract } from './codecContract'
import type { Implementation } from './createContractTest'
import { defineEngineContract } from './engineContract'
import { definePlayerContract } from './playerContract'
import { defineRecorderContract } from './recorderContract'

/** Tests run concurrently, because each has its own device and mostly waits for its clock. */
export function describeContracts(implementation: Implementation) {
  vi.setConfig({ maxConcurrency: 2 })
  describe.concurrent('AudioEngine', () => defineEngineContract(implementation))
  describe.concurrent('Player', () => definePlayerContract(implementation))
  describe.concurrent('MixRecorder', () =>
    defineRecorderContract(implementation)
  )
  describe.concurrent('AudioCodec', () => defineCodecContract(implementation))
}
