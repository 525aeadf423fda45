/** The STFT and input size with which Spleeter was trained. Lengths count samples per channel. */
export const CHANNEL_COUNT = 2
export const FFT_SIZE = 4096
export const HOP_LENGTH = 1024
export const SEGMENT_FRAME_COUNT = 512
/** The networks see only the bins below 11,025 Hz. */
export const MODEL_BIN_COUNT = 1024

/** Distance between the starts of consecutive segments: 11.9 s. */
export const SEGMENT_LENGTH = SEGMENT_FRAME_COUNT * HOP_LENGTH
/** Length by which the last STFT frame of a segment extends into the next segment. */
export const OVERLAP_LENGTH = FFT_SIZE - HOP_LENGTH
