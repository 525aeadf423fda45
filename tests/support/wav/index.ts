export { encodeWav, type WavBitDepth } from './encodeWav'
export {
  mixToMono,
  openWavWriter,
  readMonoWav,
  readWav,
  readWavBlocks,
  writeWav,
  type WavAudio,
} from './wavFiles'
