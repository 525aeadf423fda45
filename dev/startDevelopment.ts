import { parseArgs } from 'node:util'
import { createServer } from 'vite'
import { readConfig } from '../src/backend/src/config'
import { describeError } from '../src/backend/src/errors'
import { startServer } from '../src/backend/src/startServer'
import { DownloadError } from '../src/mobile/separation-model/verifiedFile'
import { loadSeparationModel } from './fakes/separation/readModel'
import { startAnalyticsStandIn } from './fakes/startAnalyticsStandIn'
import { createViteConfig } from './browser/createViteConfig'

function exitWithError(error: unknown): never {
  console.error(describeError(error))
  process.exit(1)
}

function loadAvailableModel() {
  return loadSeparationModel('spleeter').catch((error) => {
    if (!(error instanceof DownloadError)) exitWithError(error)
    console.warn(`Vocal removal uses the generated model: ${error.message}`)
    return loadSeparationModel('generated')
  })
}

try {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: '5173' } },
  })
  const hasDatabase = Boolean(process.env.DATABASE_URL)
  const backend = hasDatabase
    ? await startServer(readConfig({ PORT: '0', ...process.env }))
    : await startAnalyticsStandIn({ port: 0 })
  const server = await createServer(
    createViteConfig({
      port: Number(values.port),
      backendUrl: backend.url,
      separationModel: loadAvailableModel(),
    })
  )
  await server.listen()
  console.log(`Belter: ${server.resolvedUrls?.local[0]}`)
  console.log(
    hasDatabase
      ? `Backend: ${backend.url}`
      : `Analytics stand-in (DATABASE_URL is not set): ${backend.url}/v1/events`
  )
} catch (error) {
  exitWithError(error)
}
