import { expose, proxy } from 'comlink'
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url'
import * as onnxRuntime from 'onnxruntime-web/wasm'
import type { InferenceRuntime } from '@/services/InferenceRuntime'
import { createWasmInferenceRuntime } from '../../fakes/separation/createWasmInferenceRuntime'
import { fetchRoute } from './fetchRoute'
import { getModelRoute } from '../../fakes/separation/modelRoutes'

onnxRuntime.env.wasm.wasmPaths = { wasm: wasmUrl }

const runtime = createWasmInferenceRuntime(onnxRuntime, async (stem) => {
  const response = await fetchRoute(getModelRoute(stem))
  return new Uint8Array(await response.arrayBuffer())
})

expose({
  createSession: async (model) => proxy(await runtime.createSession(model)),
} satisfies InferenceRuntime)
