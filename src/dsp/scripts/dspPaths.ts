import { resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

export const DSP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

/** The file that the build writes and the Node tools read. A relative path starts at src/dsp. */
export const DSP_WASM_PATH = resolve(
  DSP_DIRECTORY,
  process.env.DSP_WASM_PATH ?? 'build/dsp.wasm'
)
