import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test as appTest } from '../support/test'
import { AudioDriver } from '../../support/drivers/AudioDriver'
import { createMicLoopWav } from '../../support/drivers/micLoop'

/** Makes a WAV file Chromium's microphone, and adds the `audio` fixture. */
export const test = appTest.extend<{ audio: AudioDriver }>({
  launchOptions: [
    async ({ launchOptions }, use, { project, workerIndex }) => {
      const wavPath = join(project.outputDir, `mic-${workerIndex}.wav`)
      await mkdir(project.outputDir, { recursive: true })
      await writeFile(wavPath, createMicLoopWav())
      await use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          `--use-file-for-fake-audio-capture=${wavPath}`,
        ],
      })
    },
    { scope: 'worker' },
  ],
  audio: ({ app }, use) => use(new AudioDriver(app)),
})

export { expect } from '../support/test'
