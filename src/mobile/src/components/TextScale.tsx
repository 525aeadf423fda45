import { createContext, use, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { textStyles } from './tokens'
import { Typography } from './Typography'

const LARGE_TEXT_SCALE = 1.25

const TextScaleContext = createContext(1)

export function useTextScale(): number {
  return use(TextScaleContext)
}

/** With large text, layouts stack what is otherwise side by side. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE
}

/** Measures a hidden line of text, because `fontScale` ignores the app's limit and is nonlinear on Android. */
export function TextScaleProvider({ children }: { children: ReactNode }) {
  const [textScale, setTextScale] = useState(1)
  return (
    <TextScaleContext value={textScale}>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) =>
          setTextScale(nativeEvent.layout.height / textStyles.body.lineHeight)
        }
        style={styles.probe}
      >
        <Typography>0</Typography>
      </View>
      {children}
    </TextScaleContext>
  )
}

const styles = StyleSheet.create({
  probe: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
})
