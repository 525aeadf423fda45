import { useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { FlatList } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { ScrollContent } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import type { Song } from '@/features/music/song'
import { NoSearchResults } from './NoSearchResults'
import { SearchField } from './SearchField'
import type { SongSearch } from './useSongSearch'

interface SongListProps {
  search: SongSearch
  /** Shown beside the search field. */
  action?: ReactNode
  renderSong(song: Song, index: number): ReactElement
}

export function SongList({ search, action, renderSong }: SongListProps) {
  const { t } = useTranslation()
  const { songImport } = useFeatures().music
  const { kind, songs, matchingSongs, query, setQuery } = search
  const listRef = useRef<FlatList<Song>>(null)

  function changeQuery(text: string) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
    setQuery(text)
  }

  if (songs.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon={kind === 'original' ? 'music' : 'mic-vocal'}
          title={t(`music.empty.${kind}.title`)}
          message={t(`music.empty.${kind}.message`)}
        >
          {kind === 'original' && (
            <Button
              label={t('music.importSongs')}
              onPress={songImport.importSongs}
            />
          )}
        </EmptyState>
      </ScrollContent>
    )
  }
  return (
    <>
      <SearchField query={query} onChange={changeQuery}>
        {action}
      </SearchField>
      <List
        ref={listRef}
        data={matchingSongs}
        renderItem={({ item, index }) => renderSong(item, index)}
        ListEmptyComponent={<NoSearchResults />}
      />
    </>
  )
}
