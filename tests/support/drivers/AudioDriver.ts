import { readFile } from 'node:fs/promises'
import { UNITY_MIC_GAIN } from '@belter/dsp'
import { expect } from '@playwright/test'
import { BufferSource, Input, MP4 } from 'mediabunny'
import { computeRmsDb, createNoise } from '../signals'
import type { AppDriver } from './AppDriver'
import { separateMix } from './analyzeMix'
import { encodeWav } from '../wav/encodeWav'

export const UNITY_GAINS = {
  micGain: UNITY_MIC_GAIN,
  musicVolume: 100,
  masterVolume: 100,
  voiceCleanup: false,
}

/** −10 LUFS, which the app assumes if its measurement times out, so the gain is −6 dB under any load. */
const SONG_RMS_DB = -11.8
export const PLAYED_SONG_RMS_DB = SONG_RMS_DB - 6

/** The audio side of the app: what reaches the speakers, and what it saves. */
export class AudioDriver {
  constructor(private readonly app: AppDriver) {}

  captureOutput(durationMs: number) {
    return this.app.page.evaluate(
      (duration) => window.services.audioControls.captureOutput(duration),
      durationMs
    )
  }

  /** Waits until the output is no longer silent, then captures it. */
  captureNextSound(durationMs: number) {
    return this.app.page.evaluate(async (duration) => {
      const { captureOutput } = window.services.audioControls
      for (;;) {
        const { left } = await captureOutput(50)
        if (left.some((sample) => sample > 0.01)) return captureOutput(duration)
      }
    }, durationMs)
  }

  async waitForSilence() {
    await expect
      .poll(async () => computeRmsDb((await this.captureOutput(50)).left))
      .toBeLessThan(-80)
  }

  async waitForAudio(durationMs: number) {
    await this.app.page.evaluate(async (duration) => {
      await window.services.audioControls.captureOutput(duration)
    }, durationMs)
  }

  /** From Mic, plays a song with its channels in antiphase, which `separateMix` tells from the voice. */
  async playAntiphaseSong() {
    const sampleRate = 8000
    const left = createNoise({
      sampleRate,
      durationSeconds: 60,
      cutoffHz: 200,
      rmsDb: SONG_RMS_DB,
      seed: 2,
    })
    const buffer = encodeWav(
      [left, left.map((sample) => -sample)],
      sampleRate,
      '32f'
    )
    await this.app.tapButtons(/^Music: /)
    await this.app.importFiles([{ name: 'Antiphase.wav', buffer }])
    await this.playSong('Antiphase')
    await this.app.tapButtons('Back')
    await this.waitForMusic()
  }

  /** The Music screen must be open. */
  async playSong(title: string) {
    await this.getSongRow(title).click()
  }

  getSongRow(title: string) {
    return this.app.phone
      .getByRole('button')
      .filter({ has: this.app.page.getByText(title, { exact: true }) })
  }

  async waitForMusic() {
    await expect
      .poll(async () =>
        computeRmsDb(separateMix(await this.captureOutput(100)).music)
      )
      .toBeGreaterThan(-60)
  }

  /** Counts the engine's stops from now on, which a later check of the screen could miss. */
  async watchSession() {
    const counter = await this.app.page.evaluateHandle(() => {
      const counter = { stopCount: 0 }
      const { audioEngine } = window.services
      const { closeMic } = audioEngine
      audioEngine.closeMic = () => {
        counter.stopCount++
        return closeMic()
      }
      audioEngine.events.on('failed', () => counter.stopCount++)
      return counter
    })
    return {
      /** Mic must be the top screen. */
      expectUninterrupted: async () => {
        await this.app.expectLive()
        expect(await this.app.isMicOpen()).toBe(true)
        expect(await counter.jsonValue()).toEqual({ stopCount: 0 })
      },
    }
  }

  async startRecording() {
    await this.app.tapButtons('Record')
    await expect(this.app.getButton('Stop recording')).toBeVisible()
  }

  async stopRecording() {
    await this.app.tapButtons('Stop recording')
    await expect(this.app.getText('Recording saved')).toBeVisible()
  }

  /** From Mic, opens the only recording, shares it and decodes the download. */
  async readRecording() {
    const { page } = this.app
    await this.app.tapButtons('Recordings', /Recording \w+ \d/)
    const download = page.waitForEvent('download')
    await this.app.tapButtons('Share')
    const bytes = await readFile(await (await download).path())

    const input = new Input({ formats: [MP4], source: new BufferSource(bytes) })
    const track = (await input.getPrimaryAudioTrack())!
    const sampleRate = await track.getSampleRate()
    // Chromium's own demultiplexer and decoder, which share no code with the app's writer.
    const [left, right] = await page.evaluate(
      async ({ data, rate }) => {
        const context = new OfflineAudioContext(2, 1, rate)
        const decoded = await context.decodeAudioData(data.slice().buffer)
        return [decoded.getChannelData(0), decoded.getChannelData(1)]
      },
      { data: new Uint8Array(bytes), rate: sampleRate }
    )
    return {
      fileName: (await download).suggestedFilename(),
      codec: await track.getCodec(),
      durationSeconds: left.length / sampleRate,
      sampleRate,
      left,
      right,
    }
  }
}
