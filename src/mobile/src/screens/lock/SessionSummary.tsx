import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { EffectPortrait } from '@/components/EffectPortrait'
import { IconBadge } from '@/components/Icon'
import { Card, Row } from '@/components/Layout'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'
import { ROUTE_ICONS } from '../common/statusIcons'
import { useRecordingLabel } from '../common/useRecordingLabel'

const ICON_SIZE = 36

function SummaryRow({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Row gap="md">
      {children}
      <Typography variant="label" numberOfLines={2}>
        {text}
      </Typography>
    </Row>
  )
}

/** The effect, the output and a running recording. */
export function SessionSummary() {
  const { t } = useTranslation()
  const { effects, session } = useFeatures()
  const effectId = useStore(effects.store, (state) => state.activeEffectId)
  const { currentRoute } = useStore(session.routing.store)
  const recordingLabel = useRecordingLabel()
  return (
    <Card gap="sm">
      {effectId === 'none' ? (
        <SummaryRow text={t('effects.noEffect')}>
          <IconBadge name="sparkles" size={ICON_SIZE} />
        </SummaryRow>
      ) : (
        <SummaryRow text={t(`effects.names.${effectId}`)}>
          <EffectPortrait effectId={effectId} size={ICON_SIZE} />
        </SummaryRow>
      )}
      <SummaryRow text={currentRoute.name}>
        <IconBadge name={ROUTE_ICONS[currentRoute.type]} size={ICON_SIZE} />
      </SummaryRow>
      {recordingLabel && (
        <SummaryRow text={recordingLabel}>
          <IconBadge
            name="circle-dot"
            size={ICON_SIZE}
            color="onFill"
            backgroundColor="liveFill"
          />
        </SummaryRow>
      )}
    </Card>
  )
}
