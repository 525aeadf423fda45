import { build, preview } from 'vite'
import { loadSeparationModel } from './fakes/separation/readModel'
import { startAnalyticsStandIn } from './fakes/startAnalyticsStandIn'
import { createViteConfig } from './browser/createViteConfig'

/** Builds the browser app for production and serves it, for end-to-end tests and benchmarks. */
export async function startPreview(port: number) {
  const backend = await startAnalyticsStandIn({ port: 0 })
  const createConfig = () => ({
    ...createViteConfig({
      port,
      backendUrl: backend.url,
      separationModel: loadSeparationModel('generated'),
    }),
    logLevel: 'error' as const,
  })
  await build(createConfig())
  const server = await preview(createConfig())
  return {
    url: `http://localhost:${port}`,
    async close() {
      await server.close()
      await backend.close()
    },
  }
}
