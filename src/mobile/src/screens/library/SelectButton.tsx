import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { Selection } from './useSelection'

export function SelectButton<Item extends { id: string }>({
  selection: { isActive, selectNone, endSelection },
}: {
  selection: Selection<Item>
}) {
  const { t } = useTranslation()
  return (
    <Button
      isCompact
      variant="tonal"
      label={t(isActive ? 'common.done' : 'selection.select')}
      onPress={isActive ? endSelection : selectNone}
    />
  )
}
