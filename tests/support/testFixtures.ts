import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

/** The directory is deleted when the current test ends. */
export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'belter-separation-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  return directory
}

/** Returns the URL of a loopback server that stops when the current test ends. */
export async function startDownloadServer(
  handleRequest: RequestListener
): Promise<string> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1')
  onTestFinished(() => server.close().closeAllConnections())
  await once(server, 'listening')
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`
}
