import { type Remote, wrap } from 'comlink'
import type { CodecApi } from './codec.worker'

async function startCodecWorker(): Promise<Remote<CodecApi>> {
  const worker = new Worker(new URL('./codec.worker.ts', import.meta.url), {
    type: 'module',
  })
  const api = wrap<CodecApi>(worker)
  await new Promise((resolve, reject) => {
    worker.addEventListener('error', ({ message = 'network error' }) =>
      reject(new Error(`The codec worker failed to load: ${message}`))
    )
    void api.confirmLoaded().then(resolve)
  })
  return api
}

/** Returns a function that starts one worker on first use, and retries after a failed start. */
export function createCodecWorkerLoader() {
  let worker: Promise<Remote<CodecApi>> | undefined
  return () =>
    (worker ??= startCodecWorker().catch((error) => {
      worker = undefined
      throw error
    }))
}
