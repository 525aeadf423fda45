import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { RenderItemParams } from 'react-native-draggable-flatlist'
import { IconButton } from '@/components/Button'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { PlaylistItem } from '@/features/playlists/playlist'
import { TrackRow } from '../music/TrackRow'

export function PlaylistItemRow({
  item,
  getIndex,
  drag,
  isActive,
}: RenderItemParams<PlaylistItem>) {
  const { t } = useTranslation()
  const { playlists, music } = useFeatures()
  const { playlistId } = item
  const name = music.playback.describeTrack(item).title

  function moveItem(offset: number) {
    const index = getIndex() ?? 0
    void playlists.moveItem(playlistId, index, index + offset)
  }

  return (
    <View style={styles.row}>
      <TrackRow
        track={item}
        isHighlighted={isActive}
        onPlay={() => playlists.playPlaylist(playlistId, getIndex())}
        actions={
          <>
            <IconButton
              icon="circle-minus"
              color="onSurfaceVariant"
              label={t('playlists.remove', { name })}
              onPress={() => playlists.removeItem(item)}
            />
            <IconButton
              testID="drag-handle"
              icon="grip-vertical"
              color="onSurfaceVariant"
              label={t('playlists.reorder', { name })}
              onPressIn={drag}
              accessibilityActions={[
                { name: 'moveUp', label: t('playlists.moveUp') },
                { name: 'moveDown', label: t('playlists.moveDown') },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                moveItem(nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
            />
          </>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
