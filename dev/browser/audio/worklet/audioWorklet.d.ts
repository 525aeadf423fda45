// The global scope of an audio worklet. `@types/audioworklet` conflicts with the DOM library.

declare const sampleRate: number
declare const currentFrame: number

declare class AudioWorkletProcessor {
  readonly port: MessagePort
}

declare function registerProcessor(
  name: string,
  processor: new (options: never) => AudioWorkletProcessor
): void
