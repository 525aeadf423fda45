import asc from 'assemblyscript/asc'
import { DSP_DIRECTORY } from './dspPaths'

/** @param target A target of asconfig.json. `checked` aborts on an out-of-range array index. */
export async function compileDsp(
  target: 'release' | 'checked'
): Promise<Uint8Array<ArrayBuffer>> {
  let binary = new Uint8Array()
  const { error, stderr } = await asc.main(
    ['--baseDir', DSP_DIRECTORY, '--target', target, '--outFile', 'dsp.wasm'],
    {
      writeFile(_fileName, contents) {
        if (typeof contents !== 'string') binary = Uint8Array.from(contents)
      },
    }
  )
  if (error) throw new Error(`asc failed: ${error.message}\n${stderr}`)
  return binary
}
