import { convertVolumeToGain } from '@belter/dsp'
import type { CoreContext } from '@/features/core/createCore'
import type { SessionFeature } from '@/features/session/createSession'
import type { Settings } from '@/features/settings/createSettings'
import { connectPlaybackControls } from './connectPlaybackControls'
import { createPlayback } from './createPlayback'
import { createSongImport } from './createSongImport'
import { createSongLibrary } from './createSongLibrary'
import { createSongLoudness } from './createSongLoudness'
import { createStreamingBrowser } from './createStreamingBrowser'

export async function createMusic(
  context: CoreContext & { settings: Settings; session: SessionFeature }
) {
  const { services, settings } = context
  const { setGain } = services.streamingLibrary
  const library = await createSongLibrary(context)
  const songImport = createSongImport(context, library)
  const loudness = createSongLoudness(context, library, songImport)
  const playback = createPlayback(context, library, loudness)
  connectPlaybackControls(context, playback)

  /** Streaming tracks bypass the DSP module, so their player applies both volumes. */
  function applyStreamingGain() {
    const { musicVolume, masterVolume } = settings.getState()
    setGain?.(
      convertVolumeToGain(musicVolume) * convertVolumeToGain(masterVolume)
    )
  }
  applyStreamingGain()
  settings.subscribe(applyStreamingGain)

  return {
    library,
    playback,
    songImport,
    streaming: createStreamingBrowser(context),
    canSetStreamingVolume: setGain !== null,
  }
}

export type MusicFeature = Awaited<ReturnType<typeof createMusic>>
