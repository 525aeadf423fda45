import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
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
      <SearchField query={query} onChange={setQuery}>
        {action}
      </SearchField>
      <List
        // A new list starts at the top, and renders only the visible rows first.
        key={search.deferredQuery}
        data={matchingSongs}
        renderItem={({ item, index }) => renderSong(item, index)}
        ListEmptyComponent={<NoSearchResults />}
      />
    </>
  )
}
