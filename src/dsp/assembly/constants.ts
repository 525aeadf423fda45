/** Control values update on absolute multiples of this frame count, whatever the host's block size. */
export const CONTROL_BLOCK_FRAMES: i32 = 32

/** RMS of active speech at an effect's input (−20 dBFS). */
export const NOMINAL_SPEECH_RMS: f32 = 0.1
