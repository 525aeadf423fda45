import { describe } from 'vitest'
import { defineCodecContract } from './codecContract'
import type { Implementation } from './createContractTest'
import { defineEngineContract } from './engineContract'
import { definePlayerContract } from './playerContract'
import { defineRecorderContract } from './recorderContract'

/** Tests run concurrently, because each has its own device and mostly waits for its clock. */
export function describeContracts(implementation: Implementation) {
  describe.concurrent('contract', () => {
    describe('AudioEngine', () => defineEngineContract(implementation))
    describe('Player', () => definePlayerContract(implementation))
    describe('MixRecorder', () => defineRecorderContract(implementation))
    describe('AudioCodec', () => defineCodecContract(implementation))
  })
}
