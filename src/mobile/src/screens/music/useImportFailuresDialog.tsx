import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

/** Returns the dialog that lists the files that the last import refused, or null. */
export function useImportFailuresDialog() {
  const { t } = useTranslation()
  const { store, dismissFailures } = useFeatures().music.songImport
  const { failures } = useStore(store)
  if (failures.length === 0) return null
  return (
    <Dialog
      title={t('music.importFailed', { count: failures.length })}
      onCancel={dismissFailures}
      actions={<Button label={t('common.ok')} onPress={dismissFailures} />}
    >
      {failures.map(({ fileName, cause, formatName }, index) => (
        <Typography key={index} color="onSurfaceVariant">
          {t(`music.importFailures.${cause}`, { name: fileName, formatName })}
        </Typography>
      ))}
    </Dialog>
  )
}
