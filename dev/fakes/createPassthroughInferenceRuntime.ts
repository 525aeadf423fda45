import type { InferenceRuntime } from '@/services/InferenceRuntime'

/** Returns its first input as every output, for tests that run many jobs and ignore their audio. */
export function createPassthroughInferenceRuntime(): InferenceRuntime {
  return {
    createSession: async () => ({
      run: async (inputs, outputNames) =>
        Object.assign(
          {},
          ...outputNames.map((name) => ({ [name]: Object.values(inputs)[0] }))
        ),
      release: async () => {},
    }),
  }
}
