import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { IconBadge, type IconName } from './Icon'
import { Column } from './Layout'
import { usePalette } from './theme'
import { spacing } from './tokens'
import { Typography } from './Typography'

interface EmptyStateProps {
  icon: IconName
  title?: string
  message: string
  /** The action that leads out of this state. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      <IconBadge name={icon} size={72} />
      {title && (
        <Typography role="heading" variant="title" isCentered>
          {title}
        </Typography>
      )}
      <Typography color="onSurfaceVariant" isCentered>
        {message}
      </Typography>
      {children}
    </Column>
  )
}

export function LoadingState() {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={palette.accent}
      style={styles.container}
    />
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
})
