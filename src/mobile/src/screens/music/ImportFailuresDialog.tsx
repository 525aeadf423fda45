import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

export function ImportFailuresDialog() {
  const { t } = useTranslation()
  const { store, dismissFailures } = useFeatures().music.songImport
  const { failures } = useStore(store)
  return (
    <Dialog
      title={t('music.importFailed', { count: failures.length })}
      onCancel={dismissFailures}
      actions={<Button label={t('common.ok')} onPress={dismissFailures} />}
    >
      {failures.map(({ fileName, cause }, index) => (
        <Typography key={index} color="onSurfaceVariant">
          {t(`music.importFailures.${cause}`, { name: fileName })}
        </Typography>
      ))}
    </Dialog>
  )
}
