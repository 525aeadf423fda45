import { createHash } from 'node:crypto'
import { readdir, writeFile } from 'node:fs/promises'
import type { RequestListener } from 'node:http'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import {
  createTestDirectory,
  startDownloadServer,
} from '../../../tests/support/testFixtures'
import { downloadVerifiedFile, readVerifiedFile } from './verifiedFile'

const content = Buffer.from('model weights')
const file = {
  name: 'vocals.onnx',
  sizeBytes: content.length,
  sha256: createHash('sha256').update(content).digest('hex'),
}

it('follows a redirect, and downloads a file only once', async () => {
  const requestedPaths: unknown[] = []
  const baseUrl = await startDownloadServer(({ url }, response) => {
    requestedPaths.push(url)
    if (url === '/storage') response.end(content)
    else response.writeHead(302, { location: '/storage' }).end()
  })
  const cacheDirectory = join(await createTestDirectory(), 'cache')

  expect(
    await downloadVerifiedFile(file, `${baseUrl}/`, cacheDirectory)
  ).toEqual(content)
  expect(await downloadVerifiedFile(file, baseUrl, cacheDirectory)).toEqual(
    content
  )
  expect(requestedPaths).toEqual(['/vocals.onnx', '/storage'])
})

it('rejects a truncated local file, and replaces it on download', async () => {
  const baseUrl = await startDownloadServer((_, response) =>
    response.end(content)
  )
  const directory = await createTestDirectory()
  await writeFile(join(directory, file.name), 'model')
  await expect(readVerifiedFile(file, directory)).rejects.toThrow('has 5 bytes')

  await downloadVerifiedFile(file, baseUrl, directory)
  expect(await readVerifiedFile(file, directory)).toEqual(content)
})

it.each<[string, RequestListener, string]>([
  [
    'an error status',
    (_, response) => response.writeHead(403).end(),
    'HTTP status 403',
  ],
  [
    'other content of the same size',
    (_, response) => response.end('other weights'),
    `expected 13 bytes and ${file.sha256}`,
  ],
  [
    'an oversized response before it ends',
    (_, response) => response.write('model weights and more'),
    'exceeds the expected 13 bytes',
  ],
  [
    'a dropped connection',
    (_, response) => response.write('model', () => response.destroy()),
    'vocals.onnx failed',
  ],
])(
  'rejects %s and caches nothing',
  async (_, handleRequest, expectedMessage) => {
    const baseUrl = await startDownloadServer(handleRequest)
    const cacheDirectory = await createTestDirectory()
    await expect(
      downloadVerifiedFile(file, baseUrl, cacheDirectory)
    ).rejects.toThrow(expectedMessage)
    expect(await readdir(cacheDirectory)).toEqual([])
  }
)
