import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { IconButton } from '@/components/Button'
import { Row } from '@/components/Layout'
import { ListRow } from '@/components/ListRow'
import { usePalette } from '@/components/theme'
import { radius, spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { Recording } from '@/features/recordings/recording'
import { useRecordingDetails } from './useRecordingDetails'

const SWIPE_ACTIONS = [
  { name: 'rename', icon: 'pencil', fill: 'accentFill' },
  { name: 'delete', icon: 'trash-2', fill: 'liveFill' },
] as const

interface RecordingRowProps {
  recording: Recording
  /** Undefined outside select mode. */
  isSelected: boolean | undefined
  onPress(recording: Recording): void
  onRename(recording: Recording): void
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  isSelected,
  onPress,
  onRename,
}: RecordingRowProps) {
  const { t } = useTranslation()
  const palette = usePalette()
  const { library } = useFeatures().recordings
  const details = useRecordingDetails(recording)
  const [isSwiped, setIsSwiped] = useState(false)
  const isSelecting = isSelected !== undefined
  const selectionIcon = isSelected ? 'check' : 'circle'

  function runAction(actionName: string) {
    if (actionName === 'rename') onRename(recording)
    if (actionName === 'delete') void library.deleteRecordings([recording])
  }

  return (
    <Swipeable
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Row gap="sm" style={styles.actions}>
          {isSwiped &&
            SWIPE_ACTIONS.map(({ name, icon, fill }) => (
              <IconButton
                key={name}
                icon={icon}
                color="onFill"
                label={t(`common.${name}`)}
                onPress={() => {
                  swipeable.close()
                  runAction(name)
                }}
                style={[styles.action, { backgroundColor: palette[fill] }]}
              />
            ))}
        </Row>
      )}
    >
      <ListRow
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        icon={isSelecting ? selectionIcon : 'play'}
        title={recording.name}
        subtitle={details}
        maxLineCount={4}
        isHighlighted={isSelected}
        onPress={() => !isSwiped && onPress(recording)}
        accessibilityActions={SWIPE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`common.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(nativeEvent.actionName)
        }
      />
    </Swipeable>
  )
})

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', width: 144, paddingLeft: spacing.sm },
  action: { flex: 1, borderRadius: radius.card },
})
