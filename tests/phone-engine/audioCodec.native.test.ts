import { readFileSync, renameSync, writeFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { computeRms } from '../support/signals'
import {
  createScratchPath,
  readStereoPcm,
  runFfmpegTool,
  runHarness,
  setUpHarness,
  type Command,
} from './testHarness'

setUpHarness()

const DURATION_SECONDS = 3
const TAGS = { title: 'Песня 🎤 100%', artist: 'Zoë' }
/** Chirps, so that a shift in time shows as an error. */
const START_FREQUENCIES_HZ = [300, 700]

const computeChirp = (channel: number, time: number) =>
  0.3 *
  Math.sin(2 * Math.PI * (START_FREQUENCIES_HZ[channel] + 50 * time) * time)

/** @param options FFmpeg's output options, separated by spaces. */
function createAudioFile(
  extension: string,
  options = '',
  {
    sampleRate = 44_100,
    channelCount = 2,
    durationSeconds = DURATION_SECONDS,
  } = {}
) {
  const path = createScratchPath(`song.${extension}`)
  const channels = START_FREQUENCIES_HZ.slice(0, channelCount).map(
    (startHz) => `0.3*sin(2*PI*(${startHz}+50*t)*t)`
  )
  runFfmpegTool(
    'ffmpeg',
    ...[
      '-f',
      'lavfi',
      '-i',
      `aevalsrc=${channels.join('|')}:s=${sampleRate}:d=${durationSeconds}`,
    ],
    ...options.split(' ').filter(Boolean),
    ...Object.entries(TAGS).flatMap((tag) => ['-metadata', tag.join('=')]),
    path
  )
  return path
}

function createFile(fileName: string, content: string | Uint8Array) {
  const path = createScratchPath(fileName)
  writeFileSync(path, content)
  return path
}

const probeFile = (path: string) =>
  runHarness([['probe', path]]).getEvents('probe')[0]

function decodeFile(path: string, seekPositionMs = -1) {
  const pcmPath = createScratchPath('decoded.f32')
  runHarness([['decode', path, pcmPath, seekPositionMs]])
  return readStereoPcm(pcmPath)
}

function measureSnrDb(
  samples: Float32Array,
  channel: number,
  startSeconds = 0
) {
  const frameCount = (DURATION_SECONDS - startSeconds) * 44_100
  const signal = samples.subarray(0, frameCount)
  const error = signal.map(
    (sample, index) =>
      sample - computeChirp(channel, startSeconds + index / 44_100)
  )
  return 20 * Math.log10(computeRms(signal) / computeRms(error))
}

const COVER_ART =
  '-f lavfi -i nullsrc=s=900x900:d=0.04,geq=random(1)*255:128:128 -map 0 -map 1 -c:v png -disposition:v attached_pic'

describe.each([
  ['mp3', '-q:a 2', 44_100, 2],
  ['mp3', `${COVER_ART} -q:a 2 -id3v2_version 3`, 48_000, 2],
  ['mp3', '-b:a 48k', 8000, 1],
  ['m4a', '-c:a aac -b:a 256k', 44_100, 2],
  ['m4a', `${COVER_ART} -c:a aac`, 22_050, 1],
  ['m4a', '-c:a alac', 96_000, 2],
  ['wav', '-c:a pcm_s16le', 8000, 1],
  ['wav', '-c:a pcm_s24le', 96_000, 2],
  ['wav', '-c:a pcm_f32le', 48_000, 2],
  ['flac', COVER_ART, 88_200, 2],
  ['ogg', '-c:a libvorbis -q:a 6', 44_100, 2],
  ['ogg', '-c:a libvorbis -q:a 6', 16_000, 1],
  ['ogg', '-c:a libopus -b:a 192k', 48_000, 2],
  ['ogg', '-c:a flac', 32_000, 2],
])('format %#: %s', (extension, options, sampleRate, channelCount) => {
  test('is identified without its extension, and decodes and seeks in time', () => {
    const path = createScratchPath('no extension')
    renameSync(
      createAudioFile(extension, options, { sampleRate, channelCount }),
      path
    )
    expect(probeFile(path)).toMatchObject({
      status: 'ok',
      extension,
      ...TAGS,
      durationMs: expect.closeTo(3000, -1),
    })

    for (const positionMs of [-1, 0, 1700]) {
      const startSeconds = Math.max(0, positionMs / 1000)
      const [left, right] = decodeFile(path, positionMs)
      expect(
        Math.abs(left.length - (DURATION_SECONDS - startSeconds) * 44_100)
      ).toBeLessThanOrEqual(6)
      expect(measureSnrDb(left, 0, startSeconds)).toBeGreaterThan(20)
      expect(
        measureSnrDb(right, channelCount - 1, startSeconds)
      ).toBeGreaterThan(20)
    }
  })
})

test.each([
  '100% #1?.MP3',
  'a%20b.mp3',
  'песня 🎤.wav',
  'frame%03d.jpg',
  'list.m3u8',
])('an MP3 file named %s is read', (fileName) => {
  const path = createFile(fileName, readFileSync(createAudioFile('mp3')))
  expect(probeFile(path)).toMatchObject({ status: 'ok', extension: 'mp3' })
})

test.each([
  ['mp3', '-af volume=gt(t\\,1.5):eval=frame -q:a 0 -write_xing 0'],
  ['aac', ''],
  ['aiff', ''],
  ['flac', '-seekable 0'],
  ['wav', '-seekable 0'],
  ['wav', '-ac 6'],
])(
  'the duration of %s with options "%s" is the decoded length',
  (extension, options) => {
    const path = createAudioFile(extension, options)
    const decodedMs = decodeFile(path)[0].length / 44.1
    expect(decodedMs).toBeCloseTo(3000, -2.2)
    expect(probeFile(path)).toMatchObject({
      extension,
      durationMs: expect.closeTo(decodedMs, -1),
    })
  }
)

test('a damaged stretch of an MP3 file does not end it', () => {
  const bytes = readFileSync(createAudioFile('mp3')).fill(0xff, 10_000, 12_000)
  expect(
    decodeFile(createFile('damaged.mp3', bytes))[0].length
  ).toBeGreaterThan(2.7 * 44_100)
})

test('a tag in an unknown code page is dropped', () => {
  const bytes = readFileSync(createAudioFile('wav'))
  bytes[bytes.indexOf(TAGS.title)] = 0xff
  expect(probeFile(createFile('song.wav', bytes))).toMatchObject({
    title: '',
    artist: TAGS.artist,
  })
})

function replaceSampleEntryType(type: string) {
  const bytes = readFileSync(createAudioFile('m4a'))
  bytes.write(type, bytes.lastIndexOf('mp4a'))
  if (type === 'zzzz') bytes.write('free', bytes.lastIndexOf('esds'))
  return createFile('song.m4a', bytes)
}

function createWavWith255Channels() {
  const bytes = readFileSync(createAudioFile('wav'))
  bytes.writeUInt16LE(255, bytes.indexOf('fmt ') + 10)
  return createFile('song.wav', bytes)
}

const KEY = '00112233445566778899aabbccddeeff'

test.each<[string, string, () => string]>([
  ['an empty file', 'not-audio', () => createFile('empty.mp3', '')],
  [
    'text',
    'not-audio',
    () => createFile('lyrics.mp3', 'la la la\n'.repeat(5000)),
  ],
  [
    'an image',
    'not-audio',
    () => createAudioFile('png', '-f lavfi -i testsrc=d=0.04 -update 1'),
  ],
  [
    'a silent video',
    'not-audio',
    () => createAudioFile('mp4', '-f lavfi -i testsrc=d=0.2 -an -c:v mpeg4'),
  ],
  [
    'a WAV file without samples',
    'not-audio',
    () => createAudioFile('wav', '-frames:a 0'),
  ],
  [
    'a playlist that names another file',
    'not-audio',
    () =>
      createFile(
        'list.m3u8',
        `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${createAudioFile('mp3')}\n#EXT-X-ENDLIST\n`
      ),
  ],
  ['a FairPlay file', 'protected', () => replaceSampleEntryType('drms')],
  [
    'a Common Encryption file',
    'protected',
    () =>
      createAudioFile(
        'mp4',
        `-encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`
      ),
  ],
  ['WAV with 255 channels', 'unsupported-codec', createWavWith255Channels],
  ['WMA', 'unsupported-codec', () => createAudioFile('wma')],
  [
    'an unknown codec in MP4',
    'unsupported-codec',
    () => replaceSampleEntryType('zzzz'),
  ],
])('%s is %s', (_, status, createInput) => {
  expect(probeFile(createInput())).toMatchObject({ status })
})

test.each(['mp3', 'm4a', 'wav', 'flac', 'ogg'])(
  'a corrupt %s file gets a result and never crashes the probe',
  (extension) => {
    const original = readFileSync(
      createAudioFile(extension, '', { durationSeconds: 0.2 })
    )
    const corruption = fc.record({
      size: fc.oneof(fc.constant(original.length), fc.nat(original.length)),
      edits: fc.array(
        fc.tuple(fc.oneof(fc.nat(200), fc.nat(original.length)), fc.nat(255))
      ),
    })
    const commands = fc
      .sample(corruption, { seed: 1, numRuns: 300 })
      .map(({ size, edits }): Command => {
        const bytes = Uint8Array.from(original.subarray(0, size))
        for (const [offset, value] of edits) bytes[offset] = value
        return ['probe', createFile('corrupt', bytes)]
      })
    const { getEvents } = runHarness(commands, { expectsRejection: true })
    expect(getEvents('probe').length + getEvents('rejection').length).toBe(
      commands.length
    )
  }
)

test.each([1024, 8820, 3 * 44_100 - 7])(
  '%i frames are encoded with their exact length and timing',
  (frameCount) => {
    const samples = Float32Array.from({ length: 2 * frameCount }, (_, index) =>
      computeChirp(index % 2, (index >> 1) / 44_100)
    )
    const path = createScratchPath('encoded.m4a')
    runHarness([
      ['encode', createFile('input.f32', new Uint8Array(samples.buffer)), path],
    ])
    const channels = decodeFile(path)
    expect(channels[0]).toHaveLength(frameCount)
    expect(
      Math.min(
        ...channels.map((channel, index) => measureSnrDb(channel, index))
      )
    ).toBeGreaterThan(20)
  }
)

test('decoding 20 minutes takes no more memory than decoding 20 seconds', () => {
  const [shortKib, longKib] = [20, 1200].map((durationSeconds) => {
    const path = createAudioFile('wav', '', {
      sampleRate: 8000,
      channelCount: 1,
      durationSeconds,
    })
    return runHarness([
      ['decode', path, '/dev/null', -1],
      ['read-device'],
    ]).getEvents('device')[0].peakMemoryKib
  })
  expect(longKib - shortKib).toBeLessThan(4096)
})
