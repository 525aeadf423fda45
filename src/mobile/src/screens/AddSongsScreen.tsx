import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import { SONG_KINDS, type Song } from '@/features/music/song'
import { createSongTrack } from '@/features/music/track'
import type { ScreenProps } from '@/navigation/routes'
import { useSelectAllAction } from './library/SelectionBar'
import { useSelection } from './library/useSelection'
import { ActivityBanners } from './music/ActivityBanners'
import { useImportFailuresDialog } from './music/useImportFailuresDialog'
import { SongCheckboxRow } from './music/SongCheckboxRow'
import { SongList } from './music/SongList'
import { TabBar } from './music/TabBar'
import { useSongSearch } from './music/useSongSearch'

export function AddSongsScreen({ route, navigation }: ScreenProps<'AddSongs'>) {
  const { t } = useTranslation()
  const { music, playlists } = useFeatures()
  const [kind, setKind] = useState<Song['kind']>('original')
  const search = useSongSearch(kind)
  const selection = useSelection(useStore(music.library.store).songs)
  const selectAllAction = useSelectAllAction(selection, search.matchingSongs)
  const count = selection.selectedItems.length

  async function addSongs() {
    const tracks = selection.selectedItems.map(createSongTrack)
    if (await playlists.addItems(route.params.playlistId, tracks)) {
      navigation.popTo('Playlist', route.params)
    }
  }

  return (
    <Screen
      overlay={useImportFailuresDialog()}
      footer={
        <Button
          label={t('playlists.addCount', { count })}
          disabled={count === 0}
          onPress={addSongs}
          style={styles.addButton}
        />
      }
    >
      <Header title={t('playlists.addSongs')} hasBackButton>
        <Button isCompact variant="tonal" {...selectAllAction} />
      </Header>
      <TabBar<Song['kind']>
        tabs={SONG_KINDS}
        selectedTab={kind}
        onSelect={setKind}
      />
      <ActivityBanners />
      <SongList
        key={kind}
        search={search}
        renderSong={(song) => (
          <SongCheckboxRow {...selection.getRowProps(song)} />
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  addButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
})
