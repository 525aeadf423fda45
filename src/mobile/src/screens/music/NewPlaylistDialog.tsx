import { useTranslation } from 'react-i18next'
import { NameDialog } from '@/components/NameDialog'
import { useFeatures } from '@/features/FeaturesContext'
import {
  playlistNameSchema,
  type Playlist,
} from '@/features/playlists/playlist'

interface NewPlaylistDialogProps {
  onCreated?(playlist: Playlist): unknown
  onClose(): void
}

export function NewPlaylistDialog({
  onCreated,
  onClose,
}: NewPlaylistDialogProps) {
  const { t } = useTranslation()
  const { playlists } = useFeatures()
  return (
    <NameDialog
      title={t('playlists.new')}
      submitLabel={t('playlists.create')}
      schema={playlistNameSchema}
      onSubmit={async (name) => {
        const playlist = await playlists.createPlaylist(name)
        if (playlist) onCreated?.(playlist)
      }}
      onClose={onClose}
    />
  )
}
