import { computeEnvelopeDb } from '../signals'
import { createSchedule } from './schedules'
import { LOOP_SAMPLE_RATE, type LoopOptions, type LoopResult } from './runLoop'

const WINDOWS_PER_SECOND = 10
/** The howl starts with the first window that is this close to its peak. */
const ONSET_MARGIN_DB = 12

/** At `onsetSeconds`, the room is replaced and the gain jumps from 6 dB to 30 dB. */
export function createHowlingLoop(
  onsetSeconds: number
): Pick<LoopOptions, 'getGainDb' | 'getRoomChange'> {
  return {
    getGainDb: createSchedule([0, -3], [onsetSeconds, 6], [onsetSeconds, 30]),
    getRoomChange: (seconds) => Number(seconds >= onsetSeconds),
  }
}

/** Takes the loudest 100 ms of a loop at `LOOP_SAMPLE_RATE` as the peak of a howl. */
export function measureHowl({ output, hintSeconds }: LoopResult) {
  const levelsDb = computeEnvelopeDb(
    output,
    LOOP_SAMPLE_RATE / WINDOWS_PER_SECOND
  )
  const peakDb = Math.max(...levelsDb)
  const onsetIndex = levelsDb.findIndex(
    (levelDb) => levelDb > peakDb - ONSET_MARGIN_DB
  )
  const laterLevelsDb = levelsDb.slice(onsetIndex + WINDOWS_PER_SECOND)
  return {
    /** From the peak to the loudest window that starts 1 s or more after the onset. */
    reductionDb:
      laterLevelsDb.length > 0 ? peakDb - Math.max(...laterLevelsDb) : 0,
    hintDelaySeconds:
      (hintSeconds[0] ?? Infinity) - onsetIndex / WINDOWS_PER_SECOND,
  }
}
