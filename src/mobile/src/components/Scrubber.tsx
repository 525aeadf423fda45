import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDuration } from './formatDuration'
import { Column, Row } from './Layout'
import { Slider } from './Slider'
import { Typography } from './Typography'

interface ScrubberProps {
  positionMs: number
  durationMs: number
  onSeek(positionMs: number): unknown
}

export function Scrubber({ positionMs, durationMs, onSeek }: ScrubberProps) {
  const { t } = useTranslation()
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(
    null
  )
  const value = Math.min(draggedPositionMs ?? positionMs, durationMs)
  return (
    <Row gap="sm">
      <Typography variant="caption">{formatDuration(value)}</Typography>
      <Column isFlexible>
        <Slider
          label={t('common.position')}
          value={value}
          valueText={formatDuration(value)}
          maximumValue={Math.max(1, durationMs)}
          step={0}
          onValueChange={setDraggedPositionMs}
          onSlidingComplete={(targetMs) => {
            onSeek(targetMs)
            setDraggedPositionMs(null)
          }}
        />
      </Column>
      <Typography variant="caption">{formatDuration(durationMs)}</Typography>
    </Row>
  )
}
