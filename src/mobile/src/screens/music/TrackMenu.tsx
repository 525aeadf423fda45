import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { NameDialog } from '@/components/NameDialog'
import { Sheet } from '@/components/Sheet'
import { useFeatures } from '@/features/FeaturesContext'
import { songTitleSchema } from '@/features/music/song'
import type { Track } from '@/features/music/track'
import { useRemovalAllowance } from '../common/useRemovalAllowance'
import { PlaylistPicker } from './PlaylistPicker'

export type OpenTrackMenu = (track: Track, onPlay: () => unknown) => void

interface TrackMenuProps {
  track: Track
  onPlay(): unknown
  onClose(): void
}

export function TrackMenu({ track, onPlay, onClose }: TrackMenuProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { music, vocalRemoval } = useFeatures()
  const removalAllowance = useRemovalAllowance()
  const [step, setStep] = useState<'menu' | 'playlist' | 'rename'>('menu')
  const song =
    track.songId === null ? null : music.library.findSong(track.songId)

  const closeAndRun = (action: () => unknown) => () => {
    onClose()
    action()
  }

  if (step === 'playlist')
    return <PlaylistPicker tracks={[track]} onClose={onClose} />
  if (step === 'rename' && song) {
    return (
      <NameDialog
        title={t('music.renameTitle')}
        initialName={song.title}
        schema={songTitleSchema}
        onSubmit={(title) => music.library.renameSong(song.id, title)}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={music.playback.describeTrack(track).title} onClose={onClose}>
      <Column gap="sm">
        <ListRow
          icon="play"
          title={t('music.playAsBackground')}
          onPress={closeAndRun(onPlay)}
        />
        {song?.kind === 'original' && (
          <ListRow
            icon="wand-sparkles"
            title={t('music.removeVocals')}
            subtitle={removalAllowance}
            onPress={closeAndRun(async () => {
              if (await vocalRemoval.enqueueJobs([song]))
                navigation.navigate('VocalRemoval')
            })}
          />
        )}
        <ListRow
          icon="list-plus"
          title={t('music.addToPlaylist')}
          onPress={() => setStep('playlist')}
        />
        {song && (
          <>
            <ListRow
              icon="pencil"
              title={t('common.rename')}
              onPress={() => setStep('rename')}
            />
            <ListRow
              icon="trash-2"
              title={t('common.delete')}
              onPress={closeAndRun(() => music.library.deleteSongs([song]))}
            />
          </>
        )}
      </Column>
    </Sheet>
  )
}
