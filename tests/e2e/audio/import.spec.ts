import { readFileSync } from 'node:fs'
import {
  computePowerSpectrum,
  convertGainToDb,
  createSine,
  measureToneDb,
} from '../../support/signals'
import type { ImportedFile } from '../../support/drivers/AppDriver'
import { UNITY_GAINS } from '../../support/drivers/AudioDriver'
import { encodeWav, type WavBitDepth } from '../../support/wav'
import { expect, test } from './test'

/** As in fixtures/generate.sh. */
const TONE_RMS_DB = convertGainToDb(0.25 * Math.SQRT1_2)
/** Of each channel of a stereo tone at −16 LUFS, the loudness at which songs play. */
const PLAYED_RMS_DB = -18.3
const MONO = [440]
const STEREO = [440, 660]

const readFixture = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url))

function createWav(
  frequenciesHz: number[],
  sampleRate: number,
  bitDepth: WavBitDepth
) {
  const channels = frequenciesHz.map((frequencyHz) =>
    createSine({
      frequencyHz,
      sampleRate,
      durationSeconds: 2,
      rmsDb: TONE_RMS_DB,
    })
  )
  return encodeWav(channels, sampleRate, bitDepth)
}

test('every format, rate and kind of file name imports and plays', async ({
  app,
  audio,
}) => {
  const songs = (
    [
      [
        'track01.mp3',
        'Tagged tone',
        STEREO,
        readFixture('stereo-44100-vbr-cover.mp3'),
      ],
      ['100% #1?.MP3', '100% #1?', MONO, readFixture('mono-8000.mp3')],
      ['a%20b.mp3', 'a%20b', MONO, readFixture('mono-8000.mp3')],
      ['track02.m4a', 'AAC tone', STEREO, readFixture('stereo-48000.m4a')],
      [
        'No extension',
        'No extension',
        STEREO,
        readFixture('stereo-96000.flac'),
      ],
      [
        'Wrong extension.mp3',
        'Wrong extension',
        MONO,
        readFixture('mono-22050-vorbis.ogg'),
      ],
      ['Opus.ogg', 'Opus', STEREO, readFixture('stereo-48000-opus.ogg')],
      ['Калинка.wav', 'Калинка', MONO, createWav(MONO, 8000, '16')],
      [
        '🎤 Party 🎉.wav',
        '🎤 Party 🎉',
        STEREO,
        createWav(STEREO, 96_000, '24'),
      ],
      ['Float.wav', 'Float', STEREO, createWav(STEREO, 44_100, '32f')],
    ] as const
  ).map(([name, title, frequenciesHz, buffer]) => ({
    name,
    title,
    frequenciesHz,
    buffer,
  }))

  await app.launch({ settings: UNITY_GAINS })
  await app.tapButtons('Music: Off')
  await app.importFiles(songs.map(({ name, buffer }) => ({ name, buffer })))

  await expect(audio.getSongRow('Tagged tone')).toContainText('Синус')
  await expect(audio.getSongRow('AAC tone')).toContainText('Oscillator')
  const extensions = (await app.listFiles('songs')).map(
    (path) => path.split('.')[1]
  )
  expect(extensions.sort().join(' ')).toBe(
    'flac m4a mp3 mp3 mp3 ogg ogg wav wav wav'
  )

  for (const { name, title, frequenciesHz } of songs) {
    await test.step(name, async () => {
      await expect(audio.getSongRow(title)).toContainText('0:02')
      // Armed before the tap, so that it holds this song and not the next one in the list.
      const [capture] = await Promise.all([
        audio.captureNextSound(300),
        audio.playSong(title),
      ])
      await app.tapButtons('Stop music')

      const { left, right, sampleRate } = capture
      const [leftHz, rightHz = leftHz] = frequenciesHz
      for (const [samples, frequencyHz] of [
        [left, leftHz],
        [right, rightHz],
      ] as const) {
        const spectrum = computePowerSpectrum(samples, sampleRate, 2048)
        expect(
          Math.abs(measureToneDb(spectrum, frequencyHz) - PLAYED_RMS_DB)
        ).toBeLessThan(1.5)
      }
      await audio.waitForSilence()
    })
  }
  expect(await app.isMicOpen()).toBe(false)
})

test('a bad file is named with its cause, leaves nothing and stops no other file', async ({
  app,
  audio,
}) => {
  const m4a = readFixture('stereo-48000.m4a')
  // FairPlay marks its tracks with this sample entry type.
  const fairPlayM4a = Buffer.from(m4a)
  fairPlayM4a.write('drms', m4a.lastIndexOf('mp4a'))
  const badFiles = (
    [
      ['empty.mp3', 'is empty', Buffer.alloc(0)],
      ['encrypted.m4a', 'is copy-protected', readFixture('protected.m4a')],
      ['purchased.m4p', 'is copy-protected', fairPlayM4a],
      [
        'lyrics <b>&.mp3',
        "isn't an audio file",
        Buffer.from('La la la\n'.repeat(100)),
      ],
      ['karaoke.zip', 'is a ZIP archive', Buffer.from('PK\x03\x04')],
      ['truncated.m4a', 'is damaged or incomplete', m4a.subarray(0, 2000)],
      [
        'lossless.m4a',
        "is in a format Belter can't play (MP4/ALAC)",
        readFixture('unsupported-alac.m4a'),
      ],
    ] as const
  ).map(([name, cause, buffer]) => ({ file: { name, buffer }, cause }))
  const files: ImportedFile[] = badFiles.map(({ file }) => file)

  await app.launch()
  await app.tapButtons('Music: Off')
  await app.importFiles(
    files.toSpliced(3, 0, { name: 'good.m4a', buffer: m4a })
  )

  await expect(app.getText("7 files weren't imported")).toBeVisible()
  for (const { file, cause } of badFiles) {
    await expect(app.getText(`“${file.name}” ${cause}.`)).toBeVisible()
  }
  await app.tapButtons('OK')
  await expect(audio.getSongRow('AAC tone')).toBeVisible()
  expect(await app.listFiles('songs')).toHaveLength(1)
  expect(await app.listFiles('staging')).toEqual([])
})
