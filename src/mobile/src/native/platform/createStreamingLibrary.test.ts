import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import type { Spec as DeviceSpec } from '@/native/specs/NativeDevice'
import type { Spec } from '@/native/specs/NativeStreamingLibrary'
import { createFakeTurboModule } from '../../../../../tests/support/createFakeTurboModule'
import { createStreamingLibrary } from './createStreamingLibrary'

function createFixture(methods: Partial<Spec>, hasGainControl = false) {
  const { nativeModule, emitEvent } = createFakeTurboModule<Spec>(methods, [
    'onProgress',
    'onPlayingChanged',
    'onEnded',
    'onFailed',
  ])
  const device = createFakeTurboModule<DeviceSpec>({}).nativeModule
  const library = createStreamingLibrary(nativeModule, {
    device,
    hasGainControl,
  })
  return { library, emitEvent }
}

test('fills any page from native requests of at most 25 tracks', () => {
  const property = fc.asyncProperty(
    fc.nat(120),
    fc.record({ offset: fc.nat(130), limit: fc.nat(130) }),
    async (trackCount, page) => {
      const tracks = Array.from({ length: trackCount }, (_, index) => ({
        id: String(index),
        title: 'Title',
        artist: 'Artist',
      }))
      const { library } = createFixture({
        async findTracks(query, offset, limit) {
          expect(query).toBe('100% _')
          expect(limit).toBeLessThanOrEqual(25)
          return tracks.slice(offset, offset + limit)
        },
      })
      expect(await library.findTracks('100% _', page)).toEqual(
        tracks.slice(page.offset, page.offset + page.limit)
      )
    }
  )
  return fc.assert(property, { seed: 1 })
})

test('offers setGain only where the player has a volume control', () => {
  const setGain = vi.fn()
  expect(createFixture({ setGain }, false).library.setGain).toBeNull()
  createFixture({ setGain }, true).library.setGain?.(0.5)
  expect(setGain).toHaveBeenCalledExactlyOnceWith(0.5)
})

test('translates the player events', () => {
  const { library, emitEvent } = createFixture({})
  const listener = vi.fn()
  for (const name of ['progress', 'ended', 'failed'] as const) {
    library.player.events.on(name, listener.bind(null, name))
  }
  emitEvent('onProgress', 250)
  emitEvent('onEnded')
  emitEvent('onFailed', 'what=1')
  expect(listener.mock.calls).toEqual([
    ['progress', 250],
    ['ended'],
    ['failed', new Error('what=1')],
  ])
})
