import wavefile from 'wavefile'

const FULL_SCALES = { '16': 2 ** 15 - 1, '24': 2 ** 23 - 1, '32f': 1 }

export type WavBitDepth = keyof typeof FULL_SCALES

/** @param channels Full scale is ±1. */
export function encodeWav(
  channels: Float32Array[],
  sampleRate: number,
  bitDepth: WavBitDepth = '16'
): Buffer {
  const wav = new wavefile.WaveFile()
  wav.fromScratch(
    channels.length,
    sampleRate,
    bitDepth,
    channels.map((samples) =>
      samples.map((sample) => sample * FULL_SCALES[bitDepth])
    )
  )
  return Buffer.from(wav.toBuffer())
}
