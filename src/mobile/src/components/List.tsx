import type { Ref } from 'react'
import { FlatList, StyleSheet, type FlatListProps } from 'react-native'
import { spacing } from './tokens'

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
})

/** A virtualised list of cards: its cost does not depend on the number of items. */
export function List<Item extends { id: string }>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }
) {
  return (
    <FlatList
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}
