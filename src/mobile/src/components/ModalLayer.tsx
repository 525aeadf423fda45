import { use, useCallback, useRef, useState, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenSlotsContext } from './ScreenSlotsContext'
import { createStylesHook } from './theme'
import { spacing } from './tokens'
import { SingleTapPressable } from './TouchTarget'
import { useHardwareBack } from './useHardwareBack'

const MIN_TOAST_AREA_HEIGHT = 120

interface ModalLayerProps {
  role: 'dialog' | 'alertdialog'
  label: string
  /** Called for the system's Back and escape actions. */
  onEscape(): void
  /** Called for a tap above the panel. */
  onScrimPress?(): void
  panelStyle: StyleProp<ViewStyle>
  /** Ends the panel, below any toasts. */
  footer?: ReactNode
  isCentered?: boolean
  children: ReactNode
}

/**
 * A panel on a scrim, which takes the keyboard focus and holds it.
 * Toasts appear above the panel, or inside it if it is too tall for that.
 */
export function ModalLayer({
  role,
  label,
  onEscape,
  onScrimPress,
  panelStyle,
  footer,
  isCentered,
  children,
}: ModalLayerProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { toasts } = use(ScreenSlotsContext)
  const [hasToastArea, setHasToastArea] = useState(true)
  const startRef = useRef<View>(null)
  const endRef = useRef<View>(null)
  // Unlike an effect, this runs before a child's `autoFocus`, which therefore prevails.
  const attachStartRef = useCallback((view: View | null) => {
    startRef.current = view
    view?.focus()
  }, [])
  useHardwareBack(onEscape)
  const webProps = {
    onKeyUp: ({ key }: { key: string }) => key === 'Escape' && onEscape(),
  }

  return (
    <View
      {...webProps}
      role={role}
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onEscape}
      style={[styles.scrim, { paddingTop: insets.top }]}
    >
      <View tabIndex={0} onFocus={() => endRef.current?.focus()} />
      <View ref={attachStartRef} tabIndex={-1} style={styles.focusAnchor} />
      <SingleTapPressable
        accessible={false}
        tabIndex={-1}
        onPress={onScrimPress}
        onLayout={({ nativeEvent }) =>
          setHasToastArea(nativeEvent.layout.height >= MIN_TOAST_AREA_HEIGHT)
        }
        style={styles.margin}
      >
        <View style={styles.toastArea}>{hasToastArea && toasts}</View>
      </SingleTapPressable>
      <View style={[styles.panel, panelStyle]}>
        {children}
        {!hasToastArea && toasts}
        {footer}
      </View>
      {isCentered && (
        <View style={[styles.margin, { marginBottom: insets.bottom }]} />
      )}
      <View ref={endRef} tabIndex={-1} style={styles.focusAnchor} />
      <View tabIndex={0} onFocus={() => startRef.current?.focus()} />
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  focusAnchor: { outlineStyle: 'solid', outlineWidth: 0 },
  margin: { flexGrow: 1, minHeight: spacing.md },
  toastArea: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: { flexShrink: 1, borderColor: palette.outline },
}))
