import type { Connect, Plugin } from 'vite'
import { STEMS } from '../../../src/mobile/src/services/InferenceRuntime'
import {
  getModelRoute,
  MODEL_KIND_ROUTE,
} from '../../fakes/separation/modelRoutes'
import type { SeparationModel } from '../../fakes/separation/readModel'

/** Serves `model` from the dev and preview servers. Requests for it wait, and start-up does not. */
export function serveSeparationModel(model: Promise<SeparationModel>): Plugin {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    const addRoute = (
      route: string,
      selectBody: (model: SeparationModel) => string | Uint8Array
    ) =>
      middlewares.use(route, (_request, response, next) => {
        response.setHeader('Cache-Control', 'no-store')
        model.then(selectBody).then((body) => response.end(body), next)
      })
    addRoute(MODEL_KIND_ROUTE, ({ kind }) => kind)
    for (const stem of STEMS)
      addRoute(getModelRoute(stem), (files) => files[stem])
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
