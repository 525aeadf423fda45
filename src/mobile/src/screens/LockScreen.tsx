import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useHardwareBack } from '@/components/useHardwareBack'
import { useFeatures } from '@/features/FeaturesContext'
import { SessionPanel } from './common/SessionPanel'
import { SessionSummary } from './lock/SessionSummary'
import { UnlockSlider } from './lock/UnlockSlider'

export function LockScreen() {
  const { t } = useTranslation()
  const { session } = useFeatures()
  useHardwareBack()
  return (
    <Screen hasOwnStatus>
      <Row gap="sm" style={styles.header}>
        <Icon name="lock" size={18} color="onSurfaceVariant" />
        <Typography role="heading" color="onSurfaceVariant">
          {t('lock.title')}
        </Typography>
      </Row>
      <ScrollContent tabIndex={0} contentContainerStyle={styles.content}>
        <SessionPanel />
        <SessionSummary />
      </ScrollContent>
      <UnlockSlider onUnlock={() => session.setLocked(false)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', padding: spacing.lg },
  content: { paddingHorizontal: spacing.xl },
})
