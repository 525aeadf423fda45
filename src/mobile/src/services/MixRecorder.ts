import type { EventSource } from './EventSource'

export interface MixRecorderEvents {
  /** Writing ended by itself. `stop` still finalises the audio written so far. */
  aborted(cause: 'storage-full' | 'write-failed'): void
}

/** Writes the DSP module's recording bus as AAC in an .m4a file at 44.1 kHz, off the audio thread. */
export interface MixRecorder {
  /** @param path Relative to app storage. */
  start(path: string): Promise<void>
  stop(): Promise<void>
  /**
   * Makes the file of a recording that was never stopped playable, at the same `path`.
   * Resolves to false, with no file left, if it holds no audio.
   */
  recover(path: string): Promise<boolean>
  events: EventSource<MixRecorderEvents>
}
