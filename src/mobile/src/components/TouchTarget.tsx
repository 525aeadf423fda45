import { useRef } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { acceptTap } from './acceptTap'
import { useIsInert } from './InertView'
import { MIN_TOUCH_SIZE, opacity } from './tokens'

/** A `Pressable` that ignores the second tap of a double tap. */
export function SingleTapPressable({
  onPressIn,
  onPress,
  ...props
}: PressableProps) {
  // Null for a screen reader's press, which has no press-in event.
  const startMsRef = useRef<number | null>(null)
  return (
    <Pressable
      focusable={!useIsInert()}
      {...props}
      onPressIn={(event) => {
        startMsRef.current = event.timeStamp
        onPressIn?.(event)
      }}
      onPress={(event) => {
        const startMs = startMsRef.current ?? event.timeStamp
        startMsRef.current = null
        if (onPress && acceptTap(startMs, event.timeStamp)) onPress(event)
      }}
    />
  )
}

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: at least 44 pt, dimmed while pressed or disabled. */
export function TouchTarget({ style, ...props }: TouchTargetProps) {
  return (
    <SingleTapPressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
})
