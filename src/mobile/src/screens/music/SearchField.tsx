import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/tokens'
import { LimitedTextScale } from '@/components/Typography'

interface SearchFieldProps {
  query: string
  onChange(query: string): void
  /** A control beside the field. */
  children?: ReactNode
}

export function SearchField({ query, onChange, children }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <LimitedTextScale style={styles.row}>
      <TextField
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.label')}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        style={styles.field}
      />
      {children}
    </LimitedTextScale>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
  field: { flex: 1, minWidth: 0 },
})
