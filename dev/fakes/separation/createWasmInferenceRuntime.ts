import type * as OnnxRuntime from 'onnxruntime-web'
import { createOnnxSession } from '@/native/inference/createOnnxSession'
import type { InferenceRuntime, Stem } from '@/services/InferenceRuntime'

/** ONNX Runtime's WebAssembly build on the calling thread, with the phones' session adapter. */
export function createWasmInferenceRuntime(
  onnxRuntime: typeof OnnxRuntime,
  readStemModel: (stem: Stem) => Promise<Uint8Array>
): InferenceRuntime {
  // This build ignores the per-session thread count.
  onnxRuntime.env.wasm.numThreads = 1
  return {
    createSession: async (model) =>
      createOnnxSession(
        onnxRuntime,
        typeof model === 'string' ? await readStemModel(model) : model
      ),
  }
}
