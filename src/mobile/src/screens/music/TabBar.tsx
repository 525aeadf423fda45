import { useTranslation } from 'react-i18next'
import { Row } from '@/components/Layout'
import { createStylesHook } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { MUSIC_TABS, type MusicTab } from '@/navigation/routes'

interface TabBarProps {
  selectedTab: MusicTab
  onSelect(tab: MusicTab): void
}

export function TabBar({ selectedTab, onSelect }: TabBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Row role="tablist" style={styles.tabs}>
      {MUSIC_TABS.map((tab) => (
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
    </Row>
  )
}

const useStyles = createStylesHook((palette) => ({
  tabs: { flexWrap: 'wrap', marginBottom: spacing.md },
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
