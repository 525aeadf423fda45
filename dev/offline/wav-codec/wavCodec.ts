import { openWavReader } from './openWavReader'
import { openWavWriter } from './openWavWriter'

/** The streaming methods of `AudioCodec` for Node, on WAV files and file system paths. */
export const wavCodec = { openReader: openWavReader, openWriter: openWavWriter }
