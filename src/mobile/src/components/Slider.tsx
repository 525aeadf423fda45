import CommunitySlider from '@react-native-community/slider'
import { useRef, useState } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { clamp } from 'react-native-reanimated'
import { acceptTap } from './acceptTap'
import { InertView } from './InertView'
import { Column, Row } from './Layout'
import { usePalette } from './theme'
import { MIN_TOUCH_SIZE, opacity, type ColorName } from './tokens'
import { Typography } from './Typography'

/** Movement beyond this distance is a drag or a scroll, and no tap. */
const TOUCH_SLOP = 8
/** Screen-reader or keyboard steps across the whole range. */
const STEP_COUNT = 20
const DIRECTIONS_BY_ACTION: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
}

interface SliderProps {
  label: string
  /** An integer in [0, `maximumValue`]. The thumb moves only when it changes. */
  value: number
  valueText?: string
  maximumValue?: number
  color?: ColorName
  thumbSize?: number
  disabled?: boolean
  onValueChange(value: number): unknown
  /** Ends a drag, a tap or a screen-reader step. */
  onSlidingComplete?(value: number): unknown
}

/**
 * The library's control only draws. It is under 44 pt high, takes vertical swipes on iOS, is not
 * adjustable with VoiceOver and completes no TalkBack step, so this wrapper handles all input.
 */
export function Slider({
  label,
  value,
  valueText = String(value),
  maximumValue = 100,
  color = 'accent',
  thumbSize = 22,
  disabled,
  onValueChange,
  onSlidingComplete,
}: SliderProps) {
  const palette = usePalette()
  const [width, setWidth] = useState(Infinity)
  const touchStartRef = useRef({ x: 0, y: 0, timeMs: 0 })

  const limitValue = (rawValue: number) =>
    Math.round(clamp(rawValue, 0, maximumValue))
  const getValueAt = (x: number) =>
    limitValue((maximumValue * (x - thumbSize / 2)) / (width - thumbSize))

  function commitValue(nextValue: number) {
    onValueChange(nextValue)
    onSlidingComplete?.(nextValue)
  }

  function stepValue(actionName: string) {
    const direction = DIRECTIONS_BY_ACTION[actionName]
    if (!direction || disabled) return
    commitValue(
      limitValue(value + direction * Math.ceil(maximumValue / STEP_COUNT))
    )
  }

  function startTouch({ nativeEvent, timeStamp }: GestureResponderEvent) {
    touchStartRef.current = {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      timeMs: timeStamp,
    }
  }

  function endTouch({ nativeEvent, timeStamp }: GestureResponderEvent) {
    const { x, y, timeMs } = touchStartRef.current
    const distance = Math.hypot(nativeEvent.pageX - x, nativeEvent.pageY - y)
    if (distance < TOUCH_SLOP && acceptTap(timeMs, timeStamp))
      commitValue(getValueAt(nativeEvent.locationX))
  }

  const panGesture = usePanGesture({
    enabled: !disabled,
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onUpdate: ({ x }) => onValueChange(getValueAt(x)),
    onDeactivate: ({ x, canceled }) =>
      commitValue(canceled ? value : getValueAt(x)),
  })

  const webProps = { onKeyDown: ({ key }: { key: string }) => stepValue(key) }
  const webThumbProps = {
    thumbStyle: {
      width: thumbSize,
      height: thumbSize,
      borderRadius: thumbSize,
    },
  }
  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View
        {...webProps}
        accessible
        focusable={!disabled}
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maximumValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName)
        }
        onStartShouldSetResponder={() => !disabled}
        onResponderGrant={startTouch}
        onResponderRelease={endTouch}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.slider, disabled && styles.disabled]}
      >
        <InertView isInert style={styles.drawing}>
          <CommunitySlider
            {...webThumbProps}
            focusable={false}
            value={value / maximumValue}
            thumbSize={thumbSize}
            minimumTrackTintColor={palette[color]}
            maximumTrackTintColor={palette.track}
            thumbTintColor={palette[color]}
          />
        </InertView>
      </View>
    </GestureDetector>
  )
}

export function LabelledSlider({
  note,
  ...props
}: SliderProps & { note: string }) {
  return (
    <Column>
      <Row gap="sm" style={styles.labelRow}>
        <Typography variant="label">{props.label}</Typography>
        <Typography variant="label" color="accent" style={styles.value}>
          {props.valueText ?? props.value}
        </Typography>
      </Row>
      <Typography variant="caption">{note}</Typography>
      <Slider {...props} />
    </Column>
  )
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  // Out of the flow, because the library sets a measured width that would keep a parent from shrinking.
  drawing: { position: 'absolute', inset: 0, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  labelRow: { justifyContent: 'space-between' },
  value: { flexShrink: 0 },
})
