import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDuration } from './formatDuration'
import { Column, Row } from './Layout'
import { Slider } from './Slider'
import { spacing } from './tokens'
import { Typography } from './Typography'

interface ScrubberProps {
  /** With a title the labels are title and position, otherwise position and duration. */
  title?: string
  positionMs: number
  durationMs: number
  onSeek(positionMs: number): unknown
}

export function Scrubber({
  title,
  positionMs,
  durationMs,
  onSeek,
}: ScrubberProps) {
  const { t } = useTranslation()
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(
    null
  )
  const value = Math.round(
    Math.min(draggedPositionMs ?? positionMs, durationMs)
  )
  return (
    <Column>
      <Row gap="sm" style={styles.labels}>
        <Typography variant="labelSmall" numberOfLines={1}>
          {title ?? formatDuration(value)}
        </Typography>
        <Typography variant="caption" style={styles.time}>
          {formatDuration(title === undefined ? durationMs : value)}
        </Typography>
      </Row>
      <Slider
        label={t('common.position')}
        value={value}
        valueText={t('common.positionValue', {
          position: formatDuration(value),
          duration: formatDuration(durationMs),
        })}
        maximumValue={Math.max(1, Math.round(durationMs))}
        thumbSize={14}
        onValueChange={setDraggedPositionMs}
        onSlidingComplete={(targetMs) => {
          onSeek(targetMs)
          setDraggedPositionMs(null)
        }}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  // The labels overlap the empty top of the slider's touch area.
  labels: { justifyContent: 'space-between', marginBottom: -spacing.md },
  time: { flexShrink: 0 },
})
