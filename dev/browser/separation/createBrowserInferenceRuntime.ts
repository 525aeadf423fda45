import { wrap } from 'comlink'
import type { InferenceRuntime } from '@/services/InferenceRuntime'
import { fetchRoute } from './fetchRoute'
import {
  MODEL_KIND_ROUTE,
  type ModelKind,
} from '../../fakes/separation/modelRoutes'

export interface BrowserInferenceRuntime extends InferenceRuntime {
  /** Stays pending while the server downloads the model. */
  getModelKind(): Promise<ModelKind>
}

/** Runs the models of `serveSeparationModel` in a worker, which starts on first use. */
export function createBrowserInferenceRuntime(): BrowserInferenceRuntime {
  let workerRuntime: InferenceRuntime | null = null

  function startWorker(): InferenceRuntime {
    const worker = new Worker(
      new URL('./inference.worker.ts', import.meta.url),
      { type: 'module' }
    )
    const remoteRuntime = wrap<InferenceRuntime>(worker)
    // A call to a worker that failed to load would stay pending.
    const workerFailure = new Promise<never>((_, reject) => {
      worker.addEventListener('error', ({ message }) => {
        worker.terminate()
        workerRuntime = null
        reject(
          new Error(
            `inference worker failed: ${message ?? 'script did not load'}`
          )
        )
      })
    })
    return {
      createSession: (model) =>
        Promise.race([remoteRuntime.createSession(model), workerFailure]),
    }
  }

  return {
    createSession: (model) =>
      (workerRuntime ??= startWorker()).createSession(model),
    async getModelKind() {
      const response = await fetchRoute(MODEL_KIND_ROUTE)
      return (await response.text()) as ModelKind
    },
  }
}
