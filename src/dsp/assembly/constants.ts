/** Control values update on absolute multiples of this frame count, whatever the host's block size. */
export const CONTROL_BLOCK_FRAMES: i32 = 32

/** RMS of active speech at an effect's input (−20 dBFS). */
export const NOMINAL_SPEECH_RMS: f32 = 0.1

/** Duration of a gain or mute change. Nine tenths of the change take place in its first third. */
export const GAIN_RAMP_MS: f32 = 40

/** −0.1 dBFS: a clipped converter's samples can arrive slightly under full scale. */
export const CLIP_THRESHOLD: f32 = 0.989
