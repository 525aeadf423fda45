import { createServer, type InlineConfig, preview } from 'vite'
import { expect, it, onTestFinished } from 'vitest'
import { STEMS } from '@/services/InferenceRuntime'
import { createTestDirectory } from '../../../tests/support/testFixtures'
import {
  getModelRoute,
  MODEL_KIND_ROUTE,
} from '../../fakes/separation/modelRoutes'
import { serveSeparationModel } from './serveSeparationModel'

it.each([
  [
    'dev',
    async (config: InlineConfig) => (await createServer(config)).listen(),
  ],
  ['preview', preview],
])(
  'the %s server starts before the model has loaded, and then serves it',
  async (_, startVite) => {
    let resolveModel
    const address = { host: '127.0.0.1', port: 0 }
    const server = await startVite({
      configFile: false,
      logLevel: 'silent',
      root: await createTestDirectory(),
      plugins: [
        serveSeparationModel(
          new Promise((resolve) => (resolveModel = resolve))
        ),
      ],
      server: address,
      preview: address,
    })
    onTestFinished(() => server.close())
    const bodies = [MODEL_KIND_ROUTE, ...STEMS.map(getModelRoute)].map(
      async (route) =>
        (await fetch(new URL(route, server.resolvedUrls!.local[0]))).text()
    )

    resolveModel({
      kind: 'spleeter',
      vocals: Buffer.from('vocals'),
      accompaniment: Buffer.from('accompaniment'),
    })
    expect(await Promise.all(bodies)).toEqual(['spleeter', ...STEMS])
  }
)
