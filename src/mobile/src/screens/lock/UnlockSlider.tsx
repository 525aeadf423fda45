import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { IconBadge } from '@/components/Icon'
import { createStylesHook } from '@/components/theme'
import { radius, spacing } from '@/components/tokens'
import { LimitedTextScale, Typography } from '@/components/Typography'

const THUMB_SIZE = 56
const TRACK_PADDING = spacing.xs
const UNLOCK_FRACTION = 0.9

export function UnlockSlider({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const maxOffset = useSharedValue(Infinity)
  const offset = useSharedValue(0)

  const panGesture = usePanGesture({
    minDistance: 1,
    onUpdate: ({ translationX }) => {
      offset.set(clamp(translationX, 0, maxOffset.get()))
    },
    onDeactivate: ({ canceled }) => {
      if (!canceled && offset.get() > maxOffset.get() * UNLOCK_FRACTION) {
        scheduleOnRN(onUnlock)
      } else {
        offset.set(withTiming(0))
      }
    },
  })
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }))
  const labelStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / maxOffset.get(),
  }))

  return (
    <View
      accessible
      role="button"
      aria-label={t('lock.slide')}
      accessibilityActions={[{ name: 'activate', label: t('lock.unlock') }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      onLayout={({ nativeEvent }) =>
        maxOffset.set(nativeEvent.layout.width - THUMB_SIZE - 2 * TRACK_PADDING)
      }
      style={styles.track}
    >
      <Animated.View style={[styles.label, labelStyle]}>
        <LimitedTextScale>
          <Typography numberOfLines={1} isCentered>
            {t('lock.slide')}
          </Typography>
        </LimitedTextScale>
      </Animated.View>
      <GestureDetector gesture={panGesture}>
        <Animated.View testID="unlock-thumb" style={[styles.thumb, thumbStyle]}>
          <IconBadge
            name="chevrons-right"
            size={THUMB_SIZE}
            color="onInverseSurface"
            backgroundColor="inverseSurface"
          />
        </Animated.View>
      </GestureDetector>
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  track: {
    // Keeps the thumb clear of Android's back gesture area.
    marginHorizontal: spacing.xl,
    marginBottom: spacing.lg,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: palette.surface,
  },
  label: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: THUMB_SIZE,
  },
  thumb: { width: THUMB_SIZE },
}))
