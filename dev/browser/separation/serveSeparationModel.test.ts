import { writeFile } from 'node:fs/promises'
import type { ServerResponse } from 'node:http'
import { join } from 'node:path'
import { createServer, type InlineConfig, preview } from 'vite'
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest'
import { STEMS } from '@/services/InferenceRuntime'
import { buildGeneratedModel } from '../../fakes/separation/buildGeneratedModel'
import {
  getModelRoute,
  MODEL_KIND_ROUTE,
} from '../../fakes/separation/modelRoutes'
import { serveSeparationModel } from './serveSeparationModel'
import {
  createTestDirectory,
  startDownloadServer,
} from '../../../tests/support/testFixtures'

let pendingDownloads: ServerResponse[]

beforeEach(async () => {
  pendingDownloads = []
  vi.stubEnv(
    'SEPARATION_MODEL_URL',
    await startDownloadServer((_, response) => pendingDownloads.push(response))
  )
  vi.stubEnv('SEPARATION_MODEL_CACHE', await createTestDirectory())
  vi.stubEnv('SEPARATION_MODEL_DIRECTORY', '')
  vi.stubEnv('UNPINNED_SEPARATION_MODEL_DIRECTORY', '')
})
afterEach(() => vi.unstubAllEnvs())

async function provideLocalModel() {
  const directory = await createTestDirectory()
  for (const stem of STEMS)
    await writeFile(join(directory, `${stem}.onnx`), stem)
  vi.stubEnv('UNPINNED_SEPARATION_MODEL_DIRECTORY', directory)
}

describe.each([
  [
    'dev',
    async (config: InlineConfig) => (await createServer(config)).listen(),
  ],
  ['preview', preview],
])('%s server', (_, startVite) => {
  /** Returns a function that fetches a route's body. */
  async function startServer(useGeneratedModel: boolean) {
    const address = { host: '127.0.0.1', port: 0 }
    const server = await startVite({
      configFile: false,
      logLevel: 'silent',
      root: await createTestDirectory(),
      plugins: [serveSeparationModel({ useGeneratedModel })],
      server: address,
      preview: address,
    })
    onTestFinished(() => server.close())
    return async (route: string) => {
      const response = await fetch(
        new URL(route, server.resolvedUrls!.local[0])
      )
      return Buffer.from(await response.arrayBuffer())
    }
  }

  it('starts during the download, and serves the generated model after it fails', async () => {
    const fetchBody = await startServer(false)
    const kind = fetchBody(MODEL_KIND_ROUTE)
    await expect
      .poll(() => pendingDownloads, { timeout: 30_000 })
      .toHaveLength(1)
    pendingDownloads[0].writeHead(403).end()

    expect(String(await kind)).toBe('generated')
    for (const stem of STEMS) {
      expect(await fetchBody(getModelRoute(stem))).toEqual(
        Buffer.from(buildGeneratedModel(stem))
      )
    }
  })

  it('serves an available model', async () => {
    await provideLocalModel()
    const fetchBody = await startServer(false)
    expect(String(await fetchBody(MODEL_KIND_ROUTE))).toBe('spleeter')
    for (const stem of STEMS)
      expect(String(await fetchBody(getModelRoute(stem)))).toBe(stem)
  })

  it('ignores an available model with useGeneratedModel', async () => {
    await provideLocalModel()
    const fetchBody = await startServer(true)
    expect(String(await fetchBody(MODEL_KIND_ROUTE))).toBe('generated')
  })
})
