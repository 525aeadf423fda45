import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useFeatures } from '@/features/FeaturesContext'
import type { Song } from '@/features/music/song'
import { SelectionBar, type SelectionAction } from '../library/SelectionBar'
import type { Selection } from '../library/useSelection'
import type { SongSearch } from './useSongSearch'

interface SongSelectionBarProps {
  search: SongSearch
  selection: Selection<Song>
  onAddToPlaylist(): void
}

export function SongSelectionBar({
  search,
  selection,
  onAddToPlaylist,
}: SongSelectionBarProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { music, vocalRemoval } = useFeatures()
  const actions: SelectionAction[] = [
    {
      icon: 'list-plus',
      label: t('music.addToPlaylist'),
      onPress: onAddToPlaylist,
    },
  ]
  if (search.kind === 'original') {
    actions.push({
      icon: 'wand-sparkles',
      label: t('music.removeVocals'),
      async onPress() {
        if (!(await vocalRemoval.enqueueJobs(selection.selectedItems))) return
        selection.endSelection()
        navigation.navigate('VocalRemoval')
      },
    })
  }
  return (
    <SelectionBar
      selection={selection}
      listedItems={search.matchingSongs}
      actions={actions}
      onDelete={music.library.deleteSongs}
    />
  )
}
