import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { NameDialog } from '@/components/NameDialog'
import { Sheet } from '@/components/Sheet'
import { useFeatures } from '@/features/FeaturesContext'
import {
  playlistNameSchema,
  type Playlist,
} from '@/features/playlists/playlist'

export function PlaylistMenu({
  playlist,
  onClose,
}: {
  playlist: Playlist
  onClose(): void
}) {
  const { t } = useTranslation()
  const { playlists } = useFeatures()
  const [isRenaming, setIsRenaming] = useState(false)
  if (isRenaming) {
    return (
      <NameDialog
        title={t('playlists.renameTitle')}
        initialName={playlist.name}
        schema={playlistNameSchema}
        onSubmit={(name) => playlists.renamePlaylist(playlist.id, name)}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={playlist.name} onClose={onClose}>
      <Column gap="sm">
        <ListRow
          icon="pencil"
          title={t('common.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="trash-2"
          title={t('common.delete')}
          onPress={() => {
            onClose()
            void playlists.deletePlaylist(playlist)
          }}
        />
      </Column>
    </Sheet>
  )
}
