import { createHash } from 'node:crypto'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

export interface PinnedFile {
  name: string
  sizeBytes: number
  sha256: string
}

/** The file was not received, as opposed to received with other content. */
export class DownloadError extends Error {}

export async function readVerifiedFile(
  file: PinnedFile,
  directory: string
): Promise<Buffer> {
  const path = join(directory, file.name)
  return verifyContent(file, await readFile(path), path)
}

/** The cached copy is verified on each read, so a truncated or outdated one is replaced. */
export async function downloadVerifiedFile(
  file: PinnedFile,
  baseUrl: string,
  cacheDirectory: string
): Promise<Buffer> {
  const cachedContent = await readVerifiedFile(file, cacheDirectory).catch(
    () => null
  )
  if (cachedContent) return cachedContent

  const url = `${baseUrl.replace(/\/$/, '')}/${file.name}`
  const content = await fetchContent(url, file.sizeBytes).catch(
    (error: Error) => {
      // fetch reports every network error as "fetch failed" and gives the reason in `cause`.
      const reason =
        (error.cause as Error | undefined)?.message || error.message
      throw new DownloadError(`download of ${url} failed: ${reason}`, {
        cause: error,
      })
    }
  )
  if (content.length > file.sizeBytes) {
    throw new Error(
      `${url}: response exceeds the expected ${file.sizeBytes} bytes`
    )
  }
  verifyContent(file, content, url)
  await mkdir(cacheDirectory, { recursive: true })
  await writeFile(join(cacheDirectory, file.name), content)
  return content
}

/** Stops reading once the response exceeds `sizeBytes`. */
async function fetchContent(url: string, sizeBytes: number): Promise<Buffer> {
  const response = await fetch(url)
  if (!response.ok || !response.body) {
    await response.body?.cancel()
    throw new Error(`HTTP status ${response.status}`)
  }
  const chunks: Uint8Array[] = []
  let receivedBytes = 0
  for await (const chunk of response.body) {
    chunks.push(chunk)
    receivedBytes += chunk.length
    if (receivedBytes > sizeBytes) break
  }
  return Buffer.concat(chunks)
}

function verifyContent(
  file: PinnedFile,
  content: Buffer,
  source: string
): Buffer {
  const sha256 = createHash('sha256').update(content).digest('hex')
  if (sha256 !== file.sha256) {
    throw new Error(
      `${source} has ${content.length} bytes and SHA-256 ${sha256}, expected ${file.sizeBytes} bytes and ${file.sha256}`
    )
  }
  return content
}
