import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { chromium, type Browser } from '@playwright/test'
import { build, preview, type InlineConfig } from 'vite'
import { beforeAll, expect, test } from 'vitest'
import {
  createOfflineMixer,
  resolveParameters,
} from '../../dev/offline/createOfflineProcessor'
import {
  FEEDBACK_DELAY_MS,
  processWithFeedback,
} from '../dsp-probes/processWithFeedback'
import { connectRpc } from '../support/connectRpc'
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/drivers/chromiumLaunchOptions'
import { createSpeech } from '../support/signals'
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

async function openPage() {
  const page = await browser.newPage()
  const rpc = connectRpc((text) => {
    page
      .evaluate((message) => void receiveMessage(message), text)
      .catch(rpc.close)
  })
  page.on('pageerror', rpc.close)
  await page.exposeFunction('sendMessage', rpc.receiveText)
  await page.goto(pageUrl)
  return rpc.callEntryFunction<typeof getPageServices>()
}

async function createDevice(): Promise<TestDevice> {
  const { controls, resetServices, ...services } = await openPage()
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

test("the app's DSP chain has the same samples in Chromium as in Node", async () => {
  const { processSignal } = await openPage()
  const sampleRate = MIC_SAMPLE_RATE
  const voice = createSpeech({ sampleRate, durationSeconds: 2, rmsDb: -33 })
  for (const [effectId, pitchMode] of [
    ['girl', 'adaptive'],
    ['robot', 'in-key'],
  ] as const) {
    const options = {
      sampleRate,
      effectId,
      pitchMode,
      feedbackControlEnabled: true,
      voiceCleanupEnabled: true,
      roundTripLatencyMs: FEEDBACK_DELAY_MS,
    }
    const mixer = await createOfflineMixer(options)
    const { micSamples, output: expected } = processWithFeedback(
      mixer,
      sampleRate,
      voice
    )
    expect(mixer.getStatus().measuredRoundTripMs).toBeCloseTo(
      FEEDBACK_DELAY_MS,
      -1
    )

    const [left] = await processSignal(resolveParameters(options), micSamples)
    expect(
      expected[0].findIndex((sample, index) => sample !== left[index]),
      effectId
    ).toBe(-1)
  }
})
