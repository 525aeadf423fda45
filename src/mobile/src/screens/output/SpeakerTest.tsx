import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconBadge } from '@/components/Icon'
import type { StatusIcon } from '@/components/IconLabel'
import { Column, Row } from '@/components/Layout'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import type { SpeakerAdvice } from '@/features/speaker/speakerAdvice'
import { FEEDBACK_MARGIN_ICONS } from '../common/statusIcons'
import { useIsMicDenied } from '../common/useIsMicDenied'
import { PermissionCard } from '../mic/PermissionCard'

const TEST_STATE_ICONS = {
  idle: { icon: 'gauge', color: 'onSurfaceVariant' },
  running: { icon: 'ear', color: 'accent' },
  undetected: { icon: 'ear-off', color: 'warning' },
} satisfies Record<string, StatusIcon>

function ResultRow({
  icon,
  color,
  title,
  note,
}: StatusIcon & { title: string; note: string }) {
  return (
    <Row gap="md">
      <IconBadge name={icon} color={color} backgroundColor="transparent" />
      <Column isFlexible>
        <Typography variant="labelSmall">{title}</Typography>
        <Typography variant="caption">{note}</Typography>
      </Column>
    </Row>
  )
}

function TestResult({ delayMs, delayAdvice, feedbackMargin }: SpeakerAdvice) {
  const { t } = useTranslation()
  const { currentRoute } = useStore(useFeatures().session.routing.store)
  const margin = t(`output.test.margins.${feedbackMargin}`, {
    returnObjects: true,
  })
  const isBuiltinAtLimit =
    currentRoute.type === 'builtin' && feedbackMargin !== 'ample'
  return (
    <>
      <ResultRow
        icon="timer"
        color={delayAdvice === 'low' ? 'success' : 'warning'}
        title={t('output.test.delay', { delayMs })}
        note={t(`output.test.delayAdvice.${delayAdvice}`)}
      />
      <ResultRow
        {...FEEDBACK_MARGIN_ICONS[feedbackMargin]}
        title={margin.title}
        note={isBuiltinAtLimit ? t('output.test.builtinAtLimit') : margin.note}
      />
    </>
  )
}

export function SpeakerTest() {
  const { t } = useTranslation()
  const { speaker } = useFeatures()
  const { testState, result } = useStore(speaker.store)
  const isRunning = testState === 'running'
  const startLabel = t(
    testState === 'idle' ? 'output.test.start' : 'output.test.again'
  )
  useEffect(() => speaker.stopTest, [speaker])

  if (useIsMicDenied()) return <PermissionCard />
  return (
    <>
      <Column gap="sm" aria-live="polite">
        {result && <TestResult {...result} />}
        {testState !== 'detected' && (
          <ResultRow
            {...TEST_STATE_ICONS[testState]}
            {...t(`output.test.states.${testState}`, { returnObjects: true })}
          />
        )}
      </Column>
      <Button
        variant="tonal"
        icon="volume-2"
        label={isRunning ? t('output.test.stop') : startLabel}
        isBusy={isRunning}
        onPress={isRunning ? speaker.stopTest : speaker.startTest}
      />
    </>
  )
}
