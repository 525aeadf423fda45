import { useTranslation } from 'react-i18next'
import { ListRow, type ListRowProps } from '@/components/ListRow'
import type { Playlist } from '@/features/playlists/playlist'

export function PlaylistRow({
  playlist,
  ...props
}: Pick<ListRowProps, 'onPress' | 'actions'> & { playlist: Playlist }) {
  const { t } = useTranslation()
  return (
    <ListRow
      {...props}
      icon="list-music"
      title={playlist.name}
      subtitle={t('playlists.trackCount', { count: playlist.items.length })}
      maxLineCount={1}
    />
  )
}
