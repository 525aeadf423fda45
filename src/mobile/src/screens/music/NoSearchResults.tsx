import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'

export function NoSearchResults() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    />
  )
}
