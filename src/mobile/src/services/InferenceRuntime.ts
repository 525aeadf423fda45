/** The separation model has one network per stem. */
export const STEMS = ['vocals', 'accompaniment'] as const
export type Stem = (typeof STEMS)[number]

export interface FloatTensor {
  /** Row-major values. */
  data: Float32Array
  dims: readonly number[]
}

export interface InferenceSession {
  /** Leaves `inputs` unchanged and usable. */
  run<OutputName extends string>(
    inputs: Record<string, FloatTensor>,
    outputNames: OutputName[]
  ): Promise<Record<OutputName, FloatTensor>>
  release(): Promise<void>
}

/** Runs ONNX models off the JavaScript thread. The caller awaits each call before the next. */
export interface InferenceRuntime {
  /** @param model A stem, for its bundled network, or a serialised ONNX model. */
  createSession(model: Stem | Uint8Array): Promise<InferenceSession>
}
