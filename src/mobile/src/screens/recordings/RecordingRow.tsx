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
import { CheckboxRow, type SelectableProps } from '../library/CheckboxRow'
import { useRecordingDetails } from './useRecordingDetails'

const SWIPE_ACTIONS = [
  { name: 'rename', icon: 'pencil', fill: 'accentFill' },
  { name: 'delete', icon: 'trash-2', fill: 'liveFill' },
] as const

function useRecordingText(recording: Recording) {
  const subtitle = useRecordingDetails(recording)
  return { title: recording.name, subtitle, maxLineCount: 4 }
}

/** It is not swipeable, so entering select mode also closes a row that was swiped open. */
export const RecordingCheckboxRow = memo(function RecordingCheckboxRow(
  props: SelectableProps<Recording>
) {
  return <CheckboxRow {...props} {...useRecordingText(props.item)} />
})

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
      <ListRow
        {...useRecordingText(recording)}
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
