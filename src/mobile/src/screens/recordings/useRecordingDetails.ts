import { format } from 'date-fns'
import prettyBytes from 'pretty-bytes'
import { useTranslation } from 'react-i18next'
import { formatDuration } from '@/components/formatDuration'
import { useFeatures } from '@/features/FeaturesContext'
import type { Recording } from '@/features/recordings/recording'

/** Returns two lines: the date, then duration, effect, music and size. */
export function useRecordingDetails(recording: Recording): string {
  const { t } = useTranslation()
  const { languageTag, uses24HourClock } = useFeatures().services.locale
  const { createdAt, durationMs, effectId, hadMusic, sizeBytes } = recording
  const details = [
    formatDuration(durationMs),
    t(effectId === 'none' ? 'effects.noEffect' : `effects.names.${effectId}`),
    hadMusic && t('recordings.withMusic'),
    prettyBytes(sizeBytes, { locale: languageTag }),
  ]
  const date = format(createdAt, uses24HourClock ? 'PP, HH:mm' : 'PP, p')
  return `${date}\n${details.filter(Boolean).join(' · ')}`
}
