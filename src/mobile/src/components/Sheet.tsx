import { use, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { Header } from './Header'
import { ModalLayer } from './ModalLayer'
import { ScrollContent } from './Screen'
import { ScreenSlotsContext } from './ScreenSlotsContext'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'

interface SheetProps {
  title: string
  onClose(): void
  headerAction?: ReactNode
  /** Stays below the header while the content scrolls. */
  subheader?: ReactNode
  children: ReactNode
}

export function Sheet({
  title,
  onClose,
  headerAction,
  subheader,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer
      role="dialog"
      label={title}
      onEscape={onClose}
      onScrimPress={onClose}
      panelStyle={[styles.sheet, { paddingBottom: insets.bottom }]}
      footer={use(ScreenSlotsContext).liveBar}
    >
      <Header title={title}>
        {headerAction}
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </Header>
      {subheader}
      <ScrollContent>{children}</ScrollContent>
    </ModalLayer>
  )
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
  },
}))
