/** Sample rate of decoded PCM and of every file that the app encodes. */
export const CODEC_SAMPLE_RATE = 44_100

export interface AudioFileInfo {
  /** Lower-case extension of the detected container, without a dot; independent of the file name. */
  extension: string
  durationMs: number
  title: string | null
  artist: string | null
}

export type ImportRefusal =
  | { status: 'protected' | 'not-audio' | 'damaged' }
  | { status: 'unsupported-codec' | 'archive'; formatName: string }

export type ProbeResult = { status: 'ok'; info: AudioFileInfo } | ImportRefusal

export type ImportResult = ProbeResult | { status: 'too-long' }

export interface Loudness {
  /** Gated, as in ITU-R BS.1770. Null for silence, and for less than 400 ms. */
  integratedLufs: number | null
  /** The largest sample magnitude. It can exceed 1 in a lossy file. */
  peak: number
}

export type StereoPcm = [left: Float32Array, right: Float32Array]

export interface PcmReader {
  /** Returns `frameCount` frames, fewer only at the end of the file. */
  readFrames(frameCount: number): Promise<StereoPcm>
  close(): Promise<void>
}

export interface PcmWriter {
  writeFrames(pcm: StereoPcm): Promise<void>
  /** Finalises the file and releases the encoder. */
  close(): Promise<void>
}

/** Paths are relative to app storage. Memory use does not depend on the length of a file. */
export interface AudioCodec {
  probeFile(path: string): Promise<ProbeResult>
  /**
   * Like `probeFile`, but first replaces a container that the player lacks with its default audio
   * track, by way of `${path}.remux`. It copies no track longer than `maxDurationMs`.
   */
  prepareFile(path: string, maxDurationMs: number): Promise<ImportResult>
  /** Measures the file as `openReader` decodes it, without delaying the other methods. */
  measureLoudness(path: string): Promise<Loudness>
  /** Decodes to stereo at `CODEC_SAMPLE_RATE`, off the JavaScript thread. */
  openReader(path: string): Promise<PcmReader>
  /** Encodes stereo at `CODEC_SAMPLE_RATE` as AAC in an .m4a file, off the JavaScript thread. */
  openWriter(path: string): Promise<PcmWriter>
}
