import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test as appTest } from '../support/test'
import { AudioDriver } from '../../support/drivers/AudioDriver'
import { createMicLoopWav } from '../../support/drivers/micLoop'

/** Makes `micWav` Chromium's microphone, and adds the `audio` fixture. */
export const test = appTest.extend<
  { audio: AudioDriver },
  { micWav: Uint8Array }
>({
  micWav: [createMicLoopWav(), { scope: 'worker', option: true }],
  launchOptions: [
    async ({ launchOptions, micWav }, use, { project, workerIndex }) => {
      const wavPath = join(project.outputDir, `mic-${workerIndex}.wav`)
      await mkdir(project.outputDir, { recursive: true })
      await writeFile(wavPath, micWav)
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
