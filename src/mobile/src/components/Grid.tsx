import { Children } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing } from './tokens'

/** Equal columns. Large text widens a cell, and its row then holds fewer. */
export function Grid({
  columnCount,
  children,
  ...props
}: ViewProps & { columnCount: number }) {
  // Just under the exact fraction, so that rounding cannot wrap a full row.
  const minWidth = `${99.9 / columnCount}%` as const
  return (
    <View {...props} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
})
