import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from './Button'
import { Column, Row } from './Layout'
import { spacing } from './tokens'
import { LimitedTextScale, Typography } from './Typography'

interface HeaderProps {
  title: string
  hasBackButton?: boolean
  /** Trailing actions. */
  children?: ReactNode
}

export function Header({ title, hasBackButton, children }: HeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <LimitedTextScale>
      <Row gap="xs" style={styles.header}>
        {hasBackButton && (
          <IconButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        <Column isFlexible>
          <Typography role="heading" variant="title" numberOfLines={2}>
            {title}
          </Typography>
        </Column>
        {children}
      </Row>
    </LimitedTextScale>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  backButton: { marginLeft: -spacing.md },
})
