import type { CoreContext } from '@/features/core/createCore'
import type { PersistedStore } from '@/features/core/openPersistedStore'
import { settingsFormat, type SettingsState } from './settingsFormat'

export type Settings = PersistedStore<SettingsState>

export function createSettings({ core }: CoreContext): Promise<Settings> {
  return core.openStore(settingsFormat)
}
