import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { Header } from './Header'
import { ScrollContent } from './Screen'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'
import { useHardwareBack } from './useHardwareBack'

interface SheetProps {
  title: string
  onClose(): void
  headerAction?: ReactNode
  children: ReactNode
}

export function Sheet({ title, onClose, headerAction, children }: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  useHardwareBack(onClose)
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { paddingTop: insets.top }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.dismissArea}
      />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Header title={title}>
          {headerAction}
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </Header>
        <ScrollContent>{children}</ScrollContent>
      </View>
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
  },
}))
