import {
  convertDbToGain,
  createCrowd,
  createNoise,
  mixSignals,
} from '../signals'
import { createAccompaniment } from '../signals/addAccompaniment'
import { applyOnePoleLowpass } from './createRoomResponse'
import { LOOP_VOICE_RMS_DB } from './createTestVoice'
import { LOOP_SAMPLE_RATE, type LoopOptions } from './runLoop'

export interface Scenario extends Omit<LoopOptions, 'voice' | 'getGainDb'> {
  voiceType: 'speech' | 'singing'
  hasMusic?: boolean
  /** Relative to the voice. */
  crowdDb?: number
}

/** Keeps the music's treble near the synthetic singer's, as it is in recorded songs. */
const DRUM_CUTOFF_HZ = 250
const HAND = { swayMetres: 0.03 }

/** @param headroomDb From the voice's RMS to the limiter's threshold. */
function createPortableLoudspeaker(headroomDb: number) {
  const limiterThreshold = convertDbToGain(LOOP_VOICE_RMS_DB + headroomDb)
  return {
    loopDelayMs: 200,
    limiterThreshold,
    loudspeakerCeiling: 2 * limiterThreshold,
  }
}

/** How people use the app. The loudspeaker is at its volume, and the voice starts, as the mic opens. */
export const SCENARIOS = {
  stand: { voiceType: 'speech', loopDelayMs: 200 },
  talk: { voiceType: 'speech', ...HAND, ...createPortableLoudspeaker(15) },
  walk: {
    voiceType: 'speech',
    swayMetres: 0.15,
    ...createPortableLoudspeaker(15),
  },
  practice: { voiceType: 'singing', ...HAND, loopDelayMs: 24 },
  party: {
    voiceType: 'singing',
    ...HAND,
    ...createPortableLoudspeaker(9),
    hasMusic: true,
    crowdDb: -20,
  },
  tv: {
    voiceType: 'singing',
    ...HAND,
    loopDelayMs: 120,
    loudspeakerCount: 2,
    hasMusic: true,
  },
  hall: {
    voiceType: 'speech',
    ...HAND,
    loopDelayMs: 24,
    room: { reverberationSeconds: 2, directToReverberantDb: -3 },
    crowdDb: -25,
  },
} satisfies Record<string, Scenario>

/** Chords on the left and in the centre, and a drum on the right, about as loud as the voice. */
export function createStereoMusic(
  durationSeconds: number
): [Float32Array, Float32Array] {
  const options = {
    sampleRate: LOOP_SAMPLE_RATE,
    durationSeconds,
    rmsDb: LOOP_VOICE_RMS_DB + 2,
  }
  const chords = createAccompaniment(options)
  const strokeFrames = LOOP_SAMPLE_RATE / 4
  const noise = createNoise({ ...options, seed: 5, cutoffHz: DRUM_CUTOFF_HZ })
  const drum = applyOnePoleLowpass(
    noise,
    DRUM_CUTOFF_HZ / LOOP_SAMPLE_RATE
  ).map(
    (sample, index) =>
      Math.SQRT2 *
      sample *
      Math.exp((-6 * (index % strokeFrames)) / strokeFrames)
  )
  return [chords, drum.map((sample, index) => sample + 0.3 * chords[index])]
}

/** The loop of `scenario` for a `voice` at `LOOP_VOICE_RMS_DB`, without its gain. */
export function createScenarioLoop(
  { hasMusic, crowdDb, ...options }: Scenario,
  voice: Float32Array,
  seed = 1
): Omit<LoopOptions, 'getGainDb'> {
  const durationSeconds = voice.length / LOOP_SAMPLE_RATE
  return {
    ...options,
    room: { ...options.room, seed },
    music: hasMusic ? createStereoMusic(durationSeconds) : undefined,
    voice:
      crowdDb === undefined
        ? voice
        : mixSignals(
            voice,
            createCrowd({
              sampleRate: LOOP_SAMPLE_RATE,
              durationSeconds,
              rmsDb: LOOP_VOICE_RMS_DB + crowdDb,
            })
          ),
  }
}
