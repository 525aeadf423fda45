import { View } from 'react-native'
import { Row } from './Layout'
import { createStylesHook } from './theme'
import { radius, spacing } from './tokens'
import { TouchTarget } from './TouchTarget'
import { Typography } from './Typography'

interface SegmentedControlProps<Value> {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange(value: Value): unknown
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  return (
    <Row role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Typography
                variant="labelSmall"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                isCentered
              >
                {option.label}
              </Typography>
            </View>
          </TouchTarget>
        )
      })}
    </Row>
  )
}

const useStyles = createStylesHook((palette) => ({
  track: {
    alignSelf: 'center',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.sheet,
    backgroundColor: palette.outline,
  },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: palette.transparent,
    borderRadius: radius.sheet - 3,
  },
  selected: {
    borderColor: palette.outlineStrong,
    backgroundColor: palette.surface,
  },
}))
