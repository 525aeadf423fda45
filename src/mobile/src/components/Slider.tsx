import CommunitySlider, {
  type SliderProps as CommunitySliderProps,
} from '@react-native-community/slider'
import { StyleSheet } from 'react-native'
import { Column, Row } from './Layout'
import { usePalette } from './theme'
import { MIN_TOUCH_SIZE, opacity, type ColorName } from './tokens'
import { Typography } from './Typography'

interface SliderProps extends Pick<
  CommunitySliderProps,
  'maximumValue' | 'step' | 'disabled' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string
  value: number
  valueText?: string
  color?: ColorName
}

export function Slider({
  label,
  value,
  valueText,
  color = 'accent',
  maximumValue = 100,
  step = 1,
  ...props
}: SliderProps) {
  const palette = usePalette()
  return (
    <CommunitySlider
      {...props}
      aria-label={label}
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={maximumValue}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      aria-disabled={props.disabled}
      value={value}
      maximumValue={maximumValue}
      step={step}
      tapToSeek
      minimumTrackTintColor={palette[color]}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette[color]}
      style={[styles.slider, props.disabled && styles.disabled]}
    />
  )
}

export function LabelledSlider({
  note,
  ...props
}: SliderProps & { note?: string }) {
  return (
    <Column>
      <Row gap="sm" style={styles.labelRow}>
        <Typography variant="label">{props.label}</Typography>
        <Typography variant="label" color="accent" style={styles.value}>
          {props.valueText ?? props.value}
        </Typography>
      </Row>
      {note && <Typography variant="caption">{note}</Typography>}
      <Slider {...props} />
    </Column>
  )
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: opacity.disabled },
  labelRow: { justifyContent: 'space-between' },
  value: { flexShrink: 0 },
})
