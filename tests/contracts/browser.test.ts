import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { chromium, type Browser, type Page } from '@playwright/test'
import { build, preview, type InlineConfig } from 'vite'
import { beforeAll, vi } from 'vitest'
import { connectRpc } from '../support/connectRpc'
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/drivers/chromiumLaunchOptions'
import { encodeWav } from '../support/wav'
import type { createPageServices } from './browser-page/main'
import type { TestDevice } from './createContractTest'
import { describeContracts } from './describeContracts'
import { getSongWav } from './getSongWav'
import { measureGains, MIC_SAMPLE_RATE, MIC_SAMPLES } from './testSignals'

declare function receiveMessage(text: string): void

const idlePages: Page[] = []
const connections = new Map<Page, ReturnType<typeof connectRpc>>()
let browser: Browser
let pageUrl: string
let outputDirectory: string
let servedFileCount = 0

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'belter-contracts-'))
  const config: InlineConfig = {
    configFile: false,
    logLevel: 'error',
    root: join(import.meta.dirname, 'browser-page'),
    resolve: {
      alias: { '@': join(import.meta.dirname, '../../src/mobile/src') },
    },
    build: { outDir: outputDirectory, minify: false },
    preview: {
      port: 0,
      headers: {
        'Cross-Origin-Opener-Policy': 'same-origin',
        'Cross-Origin-Embedder-Policy': 'require-corp',
      },
    },
  }
  await build(config)
  await writeFile(
    join(outputDirectory, 'mic.wav'),
    encodeWav([MIC_SAMPLES], MIC_SAMPLE_RATE)
  )
  const server = await preview(config)
  pageUrl = server.resolvedUrls!.local[0]
  browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS)
  return async () => {
    await browser.close()
    await server.close()
    await rm(outputDirectory, { recursive: true })
  }
})

/** Resolves to the URL from which the page can fetch `content`. */
async function serveFile(content: string | Uint8Array) {
  const fileName = `${++servedFileCount}.bin`
  await writeFile(join(outputDirectory, fileName), content)
  return pageUrl + fileName
}

/** Loads the services on empty storage. A new page costs far more than a reload. */
async function acquirePage() {
  let page = idlePages.pop()
  if (!page) {
    page = await browser.newPage()
    await page.exposeBinding(
      'sendMessage',
      (source, text) => void connections.get(source.page)?.receiveText(text)
    )
  }
  await page.goto(pageUrl)
  // The previous document's workers release their files shortly after the reload.
  await vi.waitFor(() => page.evaluate(clearStorage), { timeout: 30_000 })
  return page
}

async function clearStorage() {
  const root = await navigator.storage.getDirectory()
  for await (const name of root.keys())
    await root.removeEntry(name, { recursive: true })
}

async function openDevice(): Promise<TestDevice> {
  const page = await acquirePage()
  const rpc = connectRpc((text) => {
    page
      .evaluate((message) => void receiveMessage(message), text)
      .catch(rpc.close)
  })
  connections.set(page, rpc)
  page.on('pageerror', rpc.close)
  const { controls, ...services } =
    await rpc.callEntryFunction<typeof createPageServices>()
  const writeContent = async (path: string, content: string | Uint8Array) =>
    services.fileSystem.copyPickedFile(
      { uri: await serveFile(content), name: path, sizeBytes: null },
      path
    )

  return {
    ...services,
    ...controls,
    writeSong: (path, durationMs) => writeContent(path, getSongWav(durationMs)),
    writeTextFile: writeContent,
    writeBinaryFile: writeContent,
    async openRefusedMic() {
      await controls.failNextStart()
      await services.audioEngine.openMic()
    },
    async close() {
      page.off('pageerror', rpc.close)
      connections.delete(page)
      idlePages.push(page)
    },
  }
}

describeContracts({ openDevice, hasSamples: true })
