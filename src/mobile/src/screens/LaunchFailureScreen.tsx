import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'

export function LaunchFailureScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon="circle-alert"
        title={t('launchFailure.title')}
        message={t('launchFailure.message')}
      />
    </Screen>
  )
}
