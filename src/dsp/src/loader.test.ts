import { expect, test } from 'vitest'
import { loadDspModule } from '../../../dev/offline/loadDspModule'
import { MAX_BLOCK_FRAMES } from './abi'
import { createDspInstance } from './loader'

const dspModule = await loadDspModule()

test('the module needs no more than the phone runtime offers: abort and a fixed memory', () => {
  expect(WebAssembly.Module.imports(dspModule)).toEqual([
    { module: 'env', name: 'abort', kind: 'function' },
  ])
  const { memory } = new WebAssembly.Instance(dspModule, {
    env: { abort() {} },
  }).exports
  expect(() => (memory as WebAssembly.Memory).grow(1)).toThrow(RangeError)
})

test.each([8000, 192000, NaN])('refuses a sample rate of %d', (sampleRate) => {
  expect(() => createDspInstance(dspModule, sampleRate)).toThrow(
    `sampleRate must be in [16000, 96000], got ${sampleRate}`
  )
})

test("reports the module's own message when it aborts", () => {
  const instance = createDspInstance(dspModule, 96000)
  expect(() => instance.processBlock(MAX_BLOCK_FRAMES + 1)).toThrow(
    /aborted at assembly\/index\.ts:\d+: frameCount must be in/
  )
})
