import { useTranslation } from 'react-i18next'
import { NameDialog } from '@/components/NameDialog'
import { useFeatures } from '@/features/FeaturesContext'
import type { Track } from '@/features/music/track'
import { playlistNameSchema } from '@/features/playlists/playlist'

interface NewPlaylistDialogProps {
  firstTrack?: Track
  onClose(): void
}

export function NewPlaylistDialog({
  firstTrack,
  onClose,
}: NewPlaylistDialogProps) {
  const { t } = useTranslation()
  const { playlists } = useFeatures()
  return (
    <NameDialog
      title={t('playlists.new')}
      submitLabel={t('playlists.create')}
      schema={playlistNameSchema}
      onSubmit={(name) => {
        const playlist = playlists.createPlaylist(name)
        if (firstTrack) void playlists.addItem(playlist, firstTrack)
      }}
      onClose={onClose}
    />
  )
}
