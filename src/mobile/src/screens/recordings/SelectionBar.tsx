import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/Layout'
import { createStylesHook } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { Recording } from '@/features/recordings/recording'

interface SelectionBarProps {
  selectedRecordings: Recording[]
  onSelectAll(): void
  onDeleted(): void
}

export function SelectionBar({
  selectedRecordings,
  onSelectAll,
  onDeleted,
}: SelectionBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { library } = useFeatures().recordings
  const isEmpty = selectedRecordings.length === 0
  return (
    <ButtonRow style={styles.bar}>
      <Button
        isCompact
        variant="text"
        label={t('recordings.selectAll')}
        onPress={onSelectAll}
      />
      <Button
        isCompact
        variant="tonal"
        label={t('common.share')}
        disabled={isEmpty}
        onPress={() => library.shareRecordings(selectedRecordings)}
      />
      <Button
        isCompact
        variant="destructive"
        label={t('common.delete')}
        disabled={isEmpty}
        onPress={async () => {
          if (await library.deleteRecordings(selectedRecordings)) onDeleted()
        }}
      />
    </ButtonRow>
  )
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}))
