import type { Connect, Logger, Plugin } from 'vite'
import { STEMS } from '../../../src/mobile/src/services/InferenceRuntime'
import {
  getModelRoute,
  MODEL_KIND_ROUTE,
  type ModelKind,
} from '../../fakes/separation/modelRoutes'
import { readModel } from '../../fakes/separation/readModel'

/**
 * Serves the separation model from the dev and preview servers. Start-up does not wait for the
 * download. Requests for the model do, so that a job never gets stems of different kinds.
 */
export function serveSeparationModel(options: {
  useGeneratedModel: boolean
}): Plugin {
  function addMiddleware(server: {
    middlewares: Connect.Server
    config: { logger: Logger }
  }) {
    const responseBodies = options.useGeneratedModel
      ? loadResponseBodies('generated')
      : loadResponseBodies('spleeter').catch((error: Error) => {
          server.config.logger.warn(
            `Vocal removal uses the generated model: ${error.message}`
          )
          return loadResponseBodies('generated')
        })

    for (const route of [MODEL_KIND_ROUTE, ...STEMS.map(getModelRoute)]) {
      server.middlewares.use(route, (_request, response, next) => {
        response.setHeader('Cache-Control', 'no-store')
        responseBodies.then((bodies) => response.end(bodies.get(route)), next)
      })
    }
  }

  return {
    name: 'serve-separation-model',
    // Vite does not scan workers, and reloads the page when it discovers a dependency later.
    config: () => ({
      optimizeDeps: { include: ['comlink'], exclude: ['onnxruntime-web'] },
    }),
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  }
}

async function loadResponseBodies(kind: ModelKind) {
  const bodies = new Map<string, string | Uint8Array>([
    [MODEL_KIND_ROUTE, kind],
  ])
  for (const stem of STEMS) {
    bodies.set(getModelRoute(stem), await readModel(kind, stem))
  }
  return bodies
}
