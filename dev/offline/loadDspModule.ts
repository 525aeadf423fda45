import { readFile } from 'node:fs/promises'
import { DSP_WASM_PATH } from '../../src/dsp/scripts/dspPaths'

let modulePromise: Promise<WebAssembly.Module> | undefined

/** Compiles the output of `npm run build:dsp`, once per process. */
export function loadDspModule(): Promise<WebAssembly.Module> {
  modulePromise ??= readFile(DSP_WASM_PATH).then((bytes) =>
    WebAssembly.compile(bytes)
  )
  return modulePromise
}
