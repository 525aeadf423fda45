import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { MIN_TOUCH_SIZE, opacity } from './tokens'

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: at least 44 pt, dimmed while pressed or disabled. */
export function TouchTarget({ style, ...props }: TouchTargetProps) {
  return (
    <Pressable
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
