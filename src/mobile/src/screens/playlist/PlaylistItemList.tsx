import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import DraggableFlatList, {
  type RenderItem,
} from 'react-native-draggable-flatlist'
import { useFeatures } from '@/features/FeaturesContext'
import type { Playlist, PlaylistItem } from '@/features/playlists/playlist'
import { PlaylistItemRow } from './PlaylistItemRow'

/** Above the scroll view's touch slop, so that a drag outside the handle scrolls on Android. */
const DRAG_ACTIVATION_DISTANCE = 16
/** In list heights, centred on the visible rows. */
const IDLE_WINDOW_SIZE = 5

const renderItem: RenderItem<PlaylistItem> = (parameters) => (
  <PlaylistItemRow {...parameters} />
)

export function PlaylistItemList({ playlist }: { playlist: Playlist }) {
  const { playlists } = useFeatures()
  const listHeightRef = useRef(1)
  const scrollOffsetRef = useRef(0)
  const dragStartOffsetRef = useRef<number | null>(null)
  const [draggedPageCount, setDraggedPageCount] = useState(0)

  function handleScroll(offset: number) {
    scrollOffsetRef.current = offset
    if (dragStartOffsetRef.current === null) return
    const distance = Math.abs(offset - dragStartOffsetRef.current)
    setDraggedPageCount(Math.ceil(distance / listHeightRef.current))
  }

  return (
    <DraggableFlatList
      testID="playlist-items"
      data={playlist.items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      // The dragged row keeps its index, so the window grows to keep it mounted.
      windowSize={IDLE_WINDOW_SIZE + 2 * draggedPageCount}
      onContainerLayout={({ layout }) => {
        listHeightRef.current = Math.max(1, layout.height)
      }}
      onScrollOffsetChange={handleScroll}
      onDragBegin={() => {
        dragStartOffsetRef.current = scrollOffsetRef.current
      }}
      onDragEnd={({ from, to }) => {
        dragStartOffsetRef.current = null
        setDraggedPageCount(0)
        void playlists.moveItem(playlist.id, from, to)
      }}
      containerStyle={styles.list}
    />
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
