import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export const MUSIC_TABS = [
  'original',
  'karaoke',
  'playlists',
  'streaming',
] as const
export type MusicTab = (typeof MUSIC_TABS)[number]

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const

export type RouteParameters = {
  Onboarding: undefined
  Lock: undefined
  Mic: undefined
  Output: undefined
  Effects: undefined
  Volume: undefined
  Music: { tab: MusicTab }
  Playlist: { playlistId: string }
  AddSongs: { playlistId: string }
  VocalRemoval: undefined
  RecordingLibrary: undefined
  Upgrade: undefined
  Settings: undefined
  About: undefined
  Legal: { document: (typeof LEGAL_DOCUMENTS)[number] }
  Licences: undefined
}

export type ScreenProps<Route extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Route>

declare global {
  // React Navigation reads the route types of `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
