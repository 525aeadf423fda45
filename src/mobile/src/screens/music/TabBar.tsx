import { useTranslation } from 'react-i18next'
import { createStylesHook } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { LimitedTextScale, Typography } from '@/components/Typography'
import type { MusicTab } from '@/navigation/routes'

interface TabBarProps<Tab> {
  tabs: readonly Tab[]
  selectedTab: Tab
  onSelect(tab: Tab): void
}

export function TabBar<Tab extends MusicTab>({
  tabs,
  selectedTab,
  onSelect,
}: TabBarProps<Tab>) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <LimitedTextScale role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <TouchTarget
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}
        >
          <Typography
            variant="labelSmall"
            color={tab === selectedTab ? 'accent' : 'onSurfaceVariant'}
          >
            {t(`music.tabs.${tab}`)}
          </Typography>
        </TouchTarget>
      ))}
    </LimitedTextScale>
  )
}

const useStyles = createStylesHook((palette) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.md },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: palette.outline,
  },
  selectedTab: { borderBottomColor: palette.accent },
}))
