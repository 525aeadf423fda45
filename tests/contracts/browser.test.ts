import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { chromium, type Browser } from '@playwright/test'
import { build, preview, type InlineConfig } from 'vite'
import { beforeAll } from 'vitest'
import { connectRpc } from '../support/connectRpc'
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/drivers/chromiumLaunchOptions'
import { encodeWav } from '../support/wav'
import type { getPageServices } from './browser-page/main'
import type { TestDevice } from './createContractTest'
import { describeContracts } from './describeContracts'
import { getSongWav } from './getSongWav'
import { MIC_SAMPLE_RATE, MIC_SAMPLES } from './testSignals'

declare function receiveMessage(text: string): void

/** Loading a page and its workers costs more than a test does. */
const idleDevices: TestDevice[] = []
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

async function createDevice(): Promise<TestDevice> {
  const page = await browser.newPage()
  const rpc = connectRpc((text) => {
    page
      .evaluate((message) => void receiveMessage(message), text)
      .catch(rpc.close)
  })
  page.on('pageerror', rpc.close)
  await page.exposeFunction('sendMessage', rpc.receiveText)
  await page.goto(pageUrl)
  const { controls, resetServices, ...services } =
    await rpc.callEntryFunction<typeof getPageServices>()
  const writeContent = async (path: string, content: string | Uint8Array) =>
    services.fileSystem.copyPickedFile(
      { uri: await serveFile(content), name: path, sizeBytes: null },
      path
    )

  const device: TestDevice = {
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
      await resetServices()
      idleDevices.push(device)
    },
  }
  return device
}

describeContracts({
  openDevice: async () => idleDevices.pop() ?? createDevice(),
  hasSamples: true,
})
