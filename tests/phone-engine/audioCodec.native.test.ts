import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { computeRms } from '../support/signals'
import { runProgram } from './runProgram'
import { buildPhoneHost, startPhoneHost } from './startPhoneHost'
import {
  createScratchPath,
  readStereoPcm,
  runFfmpegTool,
  runHarness,
  setUpHarness,
} from './testHarness'

setUpHarness()

let phone
let audioCodec
beforeAll(async () => {
  buildPhoneHost()
  phone = await startPhoneHost()
  audioCodec = (await phone.launchApp()).services.audioCodec
  return phone.stop
})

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

/** Prepares a copy of the file in app storage. `path` in the result is that of the copy. */
async function importFile(
  sourcePath: string,
  fileName = 'no extension',
  maxDurationMs = 60_000
) {
  const path = join(phone.storageDirectory, fileName)
  copyFileSync(sourcePath, path)
  const { info, ...result } = await audioCodec.prepareFile(
    fileName,
    maxDurationMs
  )
  return { ...result, ...info, path }
}

function truncateFile(path: string) {
  const bytes = readFileSync(path)
  return createFile('truncated', bytes.subarray(0, 0.6 * bytes.length))
}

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

const VIDEO = '-f lavfi -i testsrc=d=3:s=64x48 -c:v mpeg4'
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
  ['aiff', '-write_id3v2 1', 44_100, 2],
  ['aiff', '-write_id3v2 1 -c:a pcm_s24be', 48_000, 2],
  ['aiff', '-write_id3v2 1 -c:a pcm_s24be', 8000, 1],
  ['flac', COVER_ART, 88_200, 2],
  ['ogg', '-c:a libvorbis -q:a 6', 44_100, 2],
  ['ogg', '-c:a libvorbis -q:a 6', 16_000, 1],
  ['ogg', '-c:a libopus -b:a 192k', 48_000, 2],
  ['ogg', '-c:a libvorbis -q:a 6 -output_ts_offset 14400', 48_000, 2],
  ['ogg', '-c:a flac', 32_000, 2],
])('format %#: %s', (extension, options, sampleRate, channelCount) => {
  test('is identified without its extension, and decodes and seeks in time', async () => {
    const { path, ...result } = await importFile(
      createAudioFile(extension, options, { sampleRate, channelCount })
    )
    expect(result).toMatchObject({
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
])('an MP3 file named %s is read', async (fileName) => {
  const path = createFile(fileName, readFileSync(createAudioFile('mp3')))
  expect(await importFile(path, fileName)).toMatchObject({
    status: 'ok',
    extension: 'mp3',
  })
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
  async (extension, options) => {
    const path = createAudioFile(extension, options)
    const decodedMs = decodeFile(path)[0].length / 44.1
    expect(decodedMs).toBeCloseTo(3000, -2.2)
    expect(await importFile(path)).toMatchObject({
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

test.each([
  ['webm', '-c:a libopus -b:a 192k', 'ogg'],
  ['webm', '-c:a libopus -b:a 192k -live 1', 'ogg'],
  ['webm', '-c:a libvorbis -q:a 6', 'ogg'],
  ['mkv', `${VIDEO} -c:a aac -b:a 256k`, 'm4a'],
  ['mkv', '-c:a libmp3lame -q:a 2', 'mp3'],
  ['mkv', '-c:a flac', 'flac'],
  ['mkv', '-c:a pcm_s24le', 'wav'],
  ['mp4', `${VIDEO} -c:a libopus -b:a 192k`, 'ogg'],
  ['mov', `${VIDEO} -c:a aac -b:a 256k`, 'm4a'],
  ['mov', `${VIDEO} -c:a pcm_s16le`, 'wav'],
  ['mov', '-c:a pcm_s24be', 'wav'],
])('%s with "%s" is remuxed to %s', async (container, options, extension) => {
  const { path, ...result } = await importFile(
    createAudioFile(container, options, { sampleRate: 48_000 })
  )
  expect(result).toEqual({
    status: 'ok',
    extension,
    ...TAGS,
    durationMs: expect.closeTo(3000, -2),
  })
  decodeFile(path, 1700).forEach((samples, channel) => {
    // Matroska does not mark the priming of every codec, which delays the audio by up to 25 ms.
    const excerpt = samples.subarray(22_050, 24_000)
    const snrsDb = Array.from({ length: 1200 }, (_, delayFrames) =>
      measureSnrDb(excerpt, channel, 2.201 - delayFrames / 44_100)
    )
    expect(Math.max(...snrsDb)).toBeGreaterThan(20)
  })
})

test.each([
  ['mp4', 'aac', 2000],
  ['mp4', 'libopus', 2000],
  ['mkv', 'libvorbis', 2000],
  ['mkv', 'ac3', 3000],
])(
  '%s with a second, default track in %s plays the track of %i ms',
  async (extension, codec, expectedMs) => {
    const options = `-f lavfi -i sine=d=2:r=48000 -map 0 -map 1 -c:a:0 aac -c:a:1 ${codec} -disposition:a:0 0 -disposition:a:1 default`
    const { durationMs } = await importFile(createAudioFile(extension, options))
    expect(durationMs).toBeCloseTo(expectedMs, -2)
  }
)

test('a track over the duration limit is refused without a remux', async () => {
  const sourcePath = createAudioFile('mkv')
  const { status, path } = await importFile(sourcePath, 'long', 2000)
  expect(status).toBe('too-long')
  expect(readFileSync(path).equals(readFileSync(sourcePath))).toBe(true)
})

test('a remux onto a full disk rejects and leaves only the original', async ({
  onTestFinished,
}) => {
  const fullPhone = await startPhoneHost()
  onTestFinished(fullPhone.stop)
  const { services } = await fullPhone.launchApp()
  copyFileSync(createAudioFile('mkv'), join(fullPhone.storageDirectory, 'song'))
  await fullPhone.runDeviceCommands(['limit-file-size', 1000])
  await expect(services.audioCodec.prepareFile('song', 60_000)).rejects.toThrow(
    'writing the file failed'
  )
  expect(
    readdirSync(fullPhone.storageDirectory).filter((name) =>
      name.startsWith('song')
    )
  ).toEqual(['song'])
})

test.each(['mp3', 'm4a', 'aac', 'wav', 'aiff', 'flac', 'ogg', 'opus', 'webm'])(
  'a truncated %s file has the duration that it decodes to',
  async (extension) => {
    const { path, durationMs } = await importFile(
      truncateFile(createAudioFile(extension, '-movflags faststart'))
    )
    expect(durationMs).toBeLessThan(2100)
    expect(decodeFile(path)[0].length / 44.1).toBeCloseTo(durationMs, -2)
    expect(decodeFile(path, 500)[0].length / 44.1).toBeCloseTo(
      durationMs - 500,
      -2
    )
  }
)

test('ADTS after a 2 MiB ID3 tag is read', async () => {
  const bytes = Buffer.concat([
    Buffer.from('ID3\x03\0\0\x01\0\0\0'),
    Buffer.alloc(2 ** 21),
    readFileSync(createAudioFile('aac')),
  ])
  expect(await importFile(createFile('song', bytes))).toMatchObject({
    extension: 'aac',
    durationMs: expect.closeTo(3000, -2),
  })
})

test('a tag that is not in its declared encoding is dropped', async () => {
  // FFmpeg writes UTF-8 into the ASCII name chunk.
  expect(await importFile(createAudioFile('aiff'))).toMatchObject({
    status: 'ok',
    title: null,
  })
})

test('probe-audio prints one line for each file', () => {
  const paths = [createAudioFile('flac'), createAudioFile('ac3'), 'missing.mp3']
  const output = runProgram(process.execPath, [
    '--import=tsx',
    join(import.meta.dirname, 'probeAudio.ts'),
    ...paths,
  ])
  const refusal = { title: null, artist: null, durationMs: null }
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toEqual([
    { status: 'ok', ...TAGS, durationMs: 3000 },
    { status: 'unsupported-codec', formatName: 'AC-3', ...refusal },
    { status: 'unreadable', ...refusal },
  ])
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
    'damaged',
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
  ['WAV with 255 channels', 'damaged', createWavWith255Channels],
  [
    'an MP4 file cut before its index',
    'damaged',
    () => truncateFile(createAudioFile('m4a')),
  ],
  [
    'an unknown codec in MP4',
    'unsupported-codec',
    () => replaceSampleEntryType('zzzz'),
  ],
])('%s is %s', async (_, status, createInput) => {
  expect(await importFile(createInput())).toMatchObject({ status })
})

test.each([
  ['WMA', 'wma', ''],
  ['AVI', 'avi', `${VIDEO} -c:a libmp3lame`],
  ['MPEG video', 'mpg', '-c:a libmp3lame'],
  ['MPEG-TS', 'ts', ''],
  ['AC-3', 'ac3', ''],
  ['MP4/AC-3', 'mp4', '-c:a ac3'],
  ['Matroska/AC3', 'mkv', '-c:a ac3'],
  ['MPEG/MPEG 1 Layer 2', 'mp2', ''],
  ['CAF/PCM', 'caf', ''],
])('%s is refused by name', async (formatName, extension, options) => {
  expect(await importFile(createAudioFile(extension, options))).toMatchObject({
    status: 'unsupported-codec',
    formatName,
  })
})

test.each(['mp3', 'm4a', 'wav', 'flac', 'ogg', 'aiff', 'webm'])(
  'a corrupt %s file gets a result and never crashes the import',
  async (extension) => {
    const original = readFileSync(
      createAudioFile(extension, '', { durationSeconds: 0.2 })
    )
    const corruption = fc.record({
      size: fc.oneof(fc.constant(original.length), fc.nat(original.length)),
      edits: fc.array(
        fc.tuple(fc.oneof(fc.nat(200), fc.nat(original.length)), fc.nat(255))
      ),
    })
    for (const { size, edits } of fc.sample(corruption, {
      seed: 1,
      numRuns: 300,
    })) {
      const bytes = Uint8Array.from(original.subarray(0, size))
      for (const [offset, value] of edits) bytes[offset] = value
      expect(await importFile(createFile('corrupt', bytes))).toHaveProperty(
        'status'
      )
    }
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
