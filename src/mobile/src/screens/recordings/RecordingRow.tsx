import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { IconButton } from '@/components/Button'
import { Row } from '@/components/Layout'
import { ListRow, type ListRowProps } from '@/components/ListRow'
import { usePalette } from '@/components/theme'
import { radius, spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { Recording } from '@/features/recordings/recording'
import { getCheckboxProps, type Selection } from '../library/useSelection'
import { useRecordingDetails } from './useRecordingDetails'

const SWIPE_ACTIONS = [
  { name: 'rename', icon: 'pencil', fill: 'accentFill' },
  { name: 'delete', icon: 'trash-2', fill: 'liveFill' },
] as const

function RecordingSummary({
  recording,
  ...props
}: Partial<ListRowProps> & { recording: Recording }) {
  return (
    <ListRow
      title={recording.name}
      subtitle={useRecordingDetails(recording)}
      maxLineCount={4}
      {...props}
    />
  )
}

/** It is not swipeable, so entering select mode also closes a row that was swiped open. */
export function RecordingCheckboxRow({
  recording,
  selection,
}: {
  recording: Recording
  selection: Selection<Recording>
}) {
  return (
    <RecordingSummary
      recording={recording}
      {...getCheckboxProps(selection, recording)}
    />
  )
}

interface RecordingRowProps {
  recording: Recording
  onPress(recording: Recording): void
  onRename(recording: Recording): void
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  onPress,
  onRename,
}: RecordingRowProps) {
  const { t } = useTranslation()
  const palette = usePalette()
  const { library } = useFeatures().recordings
  const [isSwiped, setIsSwiped] = useState(false)

  function runAction(actionName: string) {
    if (actionName === 'rename') onRename(recording)
    if (actionName === 'delete') void library.deleteRecordings([recording])
  }

  return (
    <Swipeable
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
      <RecordingSummary
        recording={recording}
        icon="play"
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
