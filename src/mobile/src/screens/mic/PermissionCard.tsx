import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Layout'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

export function PermissionCard() {
  const { t } = useTranslation()
  const { micPermission } = useFeatures().session
  return (
    <Card role="alert" gap="sm">
      <Typography variant="label" isCentered>
        {t('session.permissionTitle')}
      </Typography>
      <Typography variant="caption" isCentered>
        {t('session.permissionMessage')}
      </Typography>
      <Button
        isCompact
        label={t('common.openSettings')}
        onPress={micPermission.openAppSettings}
      />
    </Card>
  )
}
