import { mkdtemp, open, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { buildTargets, type Sanitizer } from './buildTargets'
import { createNativeModules } from './createNativeModules'
import type { launchApp } from './host'
import { spawnHost } from './spawnHost'

export function buildPhoneHost(sanitizer?: Sanitizer) {
  buildTargets(['host-bundle', 'phone-host'])
  if (sanitizer) buildTargets(['phone-host'], sanitizer)
}

/**
 * Starts a simulated phone with empty storage, after `buildPhoneHost`.
 *
 * @param micSamples The mic repeats them.
 */
export async function startPhoneHost({
  sanitizer,
  micSamples = new Float32Array(1),
}: { sanitizer?: Sanitizer; micSamples?: Float32Array } = {}) {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'belter-host-'))
  const [micPath, outputPath] = ['mic.f32', 'output.f32'].map((name) =>
    join(storageDirectory, name)
  )
  const { nativeModules, platformState } = createNativeModules(storageDirectory)
  const storedValues = new Map<string, string>()
  const { runDeviceCommands, runBundle, stop } = spawnHost(sanitizer)
  const readDevice = () => runDeviceCommands()
  await writeFile(micPath, micSamples)
  await runDeviceCommands(
    ['set-mic-file', micPath],
    ['set-output-file', outputPath]
  )

  /** Waits on the device's clock, and resolves to the frames that it waited for. */
  async function waitForAudio(durationMs: number) {
    const { frame: startFrame, sampleRate } = await readDevice()
    const endFrame = startFrame + Math.round((durationMs * sampleRate) / 1000)
    for (
      let frame = startFrame;
      frame < endFrame;
      { frame } = await readDevice()
    ) {
      await sleep((1000 * (endFrame - frame)) / sampleRate)
    }
    return { startFrame, endFrame, sampleRate }
  }

  async function readOutput(startFrame: number, endFrame: number) {
    const samples = new Float32Array(2 * (endFrame - startFrame))
    const file = await open(outputPath)
    await file.read(samples, {
      position: 2 * startFrame * samples.BYTES_PER_ELEMENT,
    })
    await file.close()
    const [left, right] = [0, 1].map((channel) =>
      samples.filter((_, index) => index % 2 === channel)
    )
    return { left, right }
  }

  return {
    storageDirectory,
    platformState,
    runDeviceCommands,
    readDevice,
    waitForAudio,
    readOutput,

    /** The next `durationMs` of what the speaker plays. */
    async captureOutput(durationMs: number) {
      const { startFrame, endFrame, sampleRate } =
        await waitForAudio(durationMs)
      return { sampleRate, ...(await readOutput(startFrame, endFrame)) }
    },

    /** Resolves to the result of host/createHostApp.ts. A second call is a JavaScript reload. */
    async launchApp() {
      const { callEntryFunction } = await runBundle()
      return callEntryFunction<typeof launchApp>({
        nativeModules,
        keyValueStorage: {
          getItem: async (key) => storedValues.get(key) ?? null,
          setItem: async (key, value) => void storedValues.set(key, value),
        },
        sleep: (durationMs) => sleep(durationMs, undefined, { ref: false }),
      })
    },

    stop: () => stop().finally(() => rm(storageDirectory, { recursive: true })),
  }
}

export type PhoneHost = Awaited<ReturnType<typeof startPhoneHost>>
