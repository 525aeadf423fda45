import type { Services } from '@/services/Services'
import { createAnalytics } from './analytics/createAnalytics'
import { createBilling } from './billing/createBilling'
import { createCore } from './core/createCore'
import { createEffects } from './effects/createEffects'
import { createMeter } from './meter/createMeter'
import { createMusic } from './music/createMusic'
import { createPlaylists } from './playlists/createPlaylists'
import { createRecordings } from './recordings/createRecordings'
import { createPreview } from './repeat/createPreview'
import { createRepeat } from './repeat/createRepeat'
import { createSession } from './session/createSession'
import { createSettings } from './settings/createSettings'
import { createSpeaker } from './speaker/createSpeaker'
import { connectSystemControls } from './system-controls/connectSystemControls'
import { createVocalRemoval } from './vocal-removal/createVocalRemoval'

/** Builds the whole app, without its screens, once the stored data is loaded. */
export async function createFeatures(services: Services) {
  const base = { services, core: createCore(services) }
  const settings = await createSettings(base)
  const [billing, session] = await Promise.all([
    createBilling({
      ...base,
      isBackendAllowed: () => !settings.getState().analyticsOptOut,
    }),
    createSession({ ...base, settings }),
  ])
  const music = await createMusic({ ...base, settings, session })
  const effects = createEffects({ ...base, settings, billing, session, music })
  const context = { ...base, settings, billing, session, effects, music }
  const [playlists, recordings, vocalRemoval] = await Promise.all([
    createPlaylists(context),
    createRecordings(context),
    createVocalRemoval(context),
    createAnalytics(context),
  ])
  connectSystemControls(context)
  const repeat = createRepeat(context)
  return {
    ...context,
    playlists,
    recordings,
    vocalRemoval,
    repeat,
    preview: createPreview(context, repeat),
    meter: createMeter(context),
    speaker: createSpeaker({ ...context, recordings }),
  }
}

export type Features = Awaited<ReturnType<typeof createFeatures>>
