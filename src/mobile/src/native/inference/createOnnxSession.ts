import type * as OnnxRuntime from 'onnxruntime-react-native'
import type { FloatTensor, InferenceSession } from '@/services/InferenceRuntime'

/** The part of the API that all of ONNX Runtime's JavaScript packages share. */
type OnnxRuntimeApi = Pick<typeof OnnxRuntime, 'InferenceSession' | 'Tensor'>

const SESSION_OPTIONS: OnnxRuntime.InferenceSession.SessionOptions = {
  // The other cores stay free for the live mic and the user interface.
  intraOpNumThreads: 1,
  // With either option, each of a job's four sessions reserves its peak memory.
  enableCpuMemArena: false,
  enableMemPattern: false,
}

/** @param model A file path or a serialised model. */
export async function createOnnxSession(
  onnxRuntime: OnnxRuntimeApi,
  model: string | Uint8Array
): Promise<InferenceSession> {
  const session = await (
    typeof model === 'string'
      ? onnxRuntime.InferenceSession.create(model, SESSION_OPTIONS)
      : onnxRuntime.InferenceSession.create(
          copyIfSubarray(model),
          SESSION_OPTIONS
        )
  ).catch(rethrowAsError)

  return {
    async run<OutputName extends string>(
      inputs: Record<string, FloatTensor>,
      outputNames: OutputName[]
    ) {
      const feeds = mapValues(
        inputs,
        ({ data, dims }) =>
          new onnxRuntime.Tensor('float32', copyIfSubarray(data), dims)
      )
      const outputs = await session
        .run(feeds, outputNames)
        .catch(rethrowAsError)
      return mapValues(outputs, ({ data, dims }) => ({ data, dims })) as Record<
        OutputName,
        FloatTensor
      >
    },
    release: () => session.release(),
  }
}

/** onnxruntime-react-native reads `array.buffer` and ignores `byteOffset` and `byteLength`. */
function copyIfSubarray<View extends Uint8Array | Float32Array>(
  array: View
): View {
  return array.byteLength === array.buffer.byteLength
    ? array
    : (array.slice() as View)
}

/** onnxruntime-react-native rejects with strings. */
function rethrowAsError(reason: unknown): never {
  throw reason instanceof Error ? reason : new Error(String(reason))
}

function mapValues<Value, Result>(
  record: Readonly<Record<string, Value>>,
  transform: (value: Value) => Result
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value)])
  )
}
