import { stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { beforeAll, expect, onTestFinished, test } from 'vitest'
import { buildPhoneHost, startPhoneHost } from '../phone-engine/startPhoneHost'
import type { TestDevice } from './createContractTest'
import { describeContracts } from './describeContracts'
import { getSongWav } from './getSongWav'
import { measureGains, MIC_SAMPLES } from './testSignals'

beforeAll(() => buildPhoneHost())

async function openDevice(): Promise<TestDevice> {
  const phone = await startPhoneHost({ micSamples: MIC_SAMPLES })
  const { services, setRouteMuted, closeMicNatively } = await phone.launchApp()
  const isMicOpen = async () => (await phone.readDevice()).isInputOpen
  const writeContent = (path: string, content: string | Uint8Array) =>
    writeFile(join(phone.storageDirectory, path), content)

  async function runWithFault(fault: string, run: () => Promise<void>) {
    await phone.runDeviceCommands(['set-fault', fault])
    await run().finally(() => phone.runDeviceCommands(['set-fault', 'none']))
  }

  return {
    ...services,
    writeSong: (path, durationMs) => writeContent(path, getSongWav(durationMs)),
    writeTextFile: writeContent,
    writeBinaryFile: writeContent,
    waitForAudio: phone.waitForAudio,
    measureOutput: (durationMs) =>
      phone.captureOutput(durationMs).then(measureGains),
    isMicOpen,
    setRouteMuted,
    closeMicNatively,
    async setHardwareSampleRate(sampleRate) {
      phone.platformState.hardwareSampleRate = sampleRate
    },
    openRefusedMic: () =>
      runWithFault('input-refused', services.audioEngine.openMic),
    raiseFailure: () =>
      runWithFault('input-lost', async () => {
        while (await isMicOpen()) await phone.waitForAudio(100)
      }),
    fillStorage: () => phone.runDeviceCommands(['limit-file-size', 0]),
    close: phone.stop,
  }
}

describeContracts({ openDevice, hasSamples: true })

test("an output file that is opened late keeps to the device's frame count", async () => {
  const phone = await startPhoneHost()
  onTestFinished(() => phone.stop())
  await phone.launchApp()
  const path = join(phone.storageDirectory, 'late.f32')
  await phone.waitForAudio(1000)
  await phone.runDeviceCommands(['set-output-file', path])
  const { endFrame } = await phone.waitForAudio(20)
  expect((await stat(path)).size).toBeGreaterThanOrEqual(
    2 * Float32Array.BYTES_PER_ELEMENT * endFrame
  )
})
