import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Header } from '@/components/Header'
import { Column, Row } from '@/components/Layout'
import { Screen, ScrollContent } from '@/components/Screen'
import { createStylesHook } from '@/components/theme'
import { radius, spacing } from '@/components/tokens'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { useIsShortScreen } from './common/useIsShortScreen'
import {
  KaraokeIllustration,
  MicIllustration,
  VoicesIllustration,
} from './onboarding/illustrations'

const PANELS = [
  { key: 'live', Illustration: MicIllustration },
  { key: 'karaoke', Illustration: KaraokeIllustration },
  { key: 'effects', Illustration: VoicesIllustration },
] as const

export function OnboardingScreen() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { session, settings } = useFeatures()
  const [panelIndex, setPanelIndex] = useState(0)
  const panel = PANELS[panelIndex] ?? PANELS[0]
  const isLastPanel = panelIndex === PANELS.length - 1
  const size = useIsShortScreen() ? 184 : 280

  async function finishOnboarding() {
    await session.micPermission.requestPermission()
    await settings.updateState({ onboardingDone: true })
  }

  return (
    <Screen>
      <Header title={t('common.appName')}>
        {!isLastPanel && (
          <Button
            isCompact
            variant="text"
            label={t('onboarding.skip')}
            onPress={finishOnboarding}
          />
        )}
      </Header>
      <ScrollContent>
        <Column gap="md" style={styles.panel}>
          <View
            accessible
            role="img"
            aria-label={t('onboarding.step', {
              stepNumber: panelIndex + 1,
              stepCount: PANELS.length,
            })}
          >
            <View aria-hidden style={[styles.illustration, { height: size }]}>
              <panel.Illustration size={size} />
            </View>
          </View>
          <Typography role="heading" variant="display" isCentered>
            {t(`onboarding.${panel.key}.title`)}
          </Typography>
          <Typography
            color="onSurfaceVariant"
            isCentered
            style={styles.message}
          >
            {t(`onboarding.${panel.key}.message`)}
          </Typography>
        </Column>
        <Row gap="sm" style={styles.footer}>
          {isLastPanel ? (
            <Typography variant="caption" isCentered>
              {t('onboarding.permissionNote')}
            </Typography>
          ) : (
            PANELS.map(({ key }) => (
              <View
                key={key}
                style={[styles.dot, key === panel.key && styles.currentDot]}
              />
            ))
          )}
        </Row>
      </ScrollContent>
      <Button
        label={t(isLastPanel ? 'onboarding.finish' : 'onboarding.next')}
        onPress={
          isLastPanel ? finishOnboarding : () => setPanelIndex(panelIndex + 1)
        }
        style={styles.nextButton}
      />
    </Screen>
  )
}

const useStyles = createStylesHook((palette) => ({
  panel: { flexGrow: 1, justifyContent: 'center' },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  message: { minHeight: 68, paddingHorizontal: spacing.sm },
  footer: { justifyContent: 'center', minHeight: 36 },
  nextButton: { margin: spacing.lg, marginTop: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: palette.outline,
  },
  currentDot: { width: spacing.xl, backgroundColor: palette.accent },
}))
