import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Grid } from '@/components/Grid'
import { Icon } from '@/components/Icon'
import { Row } from '@/components/Layout'
import { useCardStyles } from '@/components/theme'
import { spacing } from '@/components/tokens'
import { TouchTarget } from '@/components/TouchTarget'
import { Typography } from '@/components/Typography'
import { useFeatures } from '@/features/FeaturesContext'

export function PatternPicker() {
  const { t } = useTranslation()
  const cardStyles = useCardStyles()
  const { settings, session } = useFeatures()
  const { micPatterns } = useStore(session.routing.store)
  const selectedPattern = useStore(settings, session.routing.getMicPattern)
  if (micPatterns.length === 0) {
    return (
      <Typography color="onSurfaceVariant">
        {t('volume.patternUnsupported')}
      </Typography>
    )
  }
  return (
    <Grid role="radiogroup" aria-label={t('volume.pattern')} columnCount={2}>
      {[null, ...micPatterns].map((micPattern) => {
        const isSelected = micPattern === selectedPattern
        const { name, note } = t(
          `volume.patterns.${micPattern ?? 'automatic'}`,
          { returnObjects: true }
        )
        return (
          <TouchTarget
            key={micPattern}
            role="radio"
            aria-checked={isSelected}
            aria-label={name}
            accessibilityHint={note}
            onPress={() => settings.updateState({ micPattern })}
            style={[
              cardStyles.card,
              styles.option,
              isSelected && cardStyles.selected,
            ]}
          >
            <Row style={styles.nameRow}>
              <Typography variant="labelSmall">{name}</Typography>
              <Icon
                name="check"
                size={14}
                color={isSelected ? 'accent' : 'transparent'}
              />
            </Row>
            <Typography variant="caption">{note}</Typography>
          </TouchTarget>
        )
      })}
    </Grid>
  )
}

const styles = StyleSheet.create({
  option: { padding: spacing.sm, paddingLeft: spacing.md },
  nameRow: { justifyContent: 'space-between' },
})
