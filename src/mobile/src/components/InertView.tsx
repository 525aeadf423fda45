import { createContext, use } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

const IsInertContext = createContext(false)

/** True below a dialog, a sheet or another screen. */
export function useIsInert(): boolean {
  return use(IsInertContext)
}

/** While `isInert`, the content takes no touch, keyboard focus or screen-reader focus. */
export function InertView({
  isInert,
  style,
  ...props
}: ViewProps & { isInert: boolean }) {
  const webProps = { inert: isInert }
  return (
    <IsInertContext value={useIsInert() || isInert}>
      <View
        {...props}
        {...webProps}
        collapsable={false}
        aria-hidden={isInert}
        style={[style, isInert && styles.inert]}
      />
    </IsInertContext>
  )
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } })
