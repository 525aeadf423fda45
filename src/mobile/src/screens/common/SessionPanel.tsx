import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { METER_HEIGHT_RATIO } from '@/components/LevelMeter'
import { useIsLargeText, useTextScale } from '@/components/TextScale'
import { Toast } from '@/components/Toast'
import { spacing } from '@/components/tokens'
import { LimitedTextScale } from '@/components/Typography'
import { SessionAdvice } from './SessionAdvice'
import { SessionMeter } from './SessionMeter'
import { SessionTitle } from './SessionTitle'
import { useToastContent } from './Toasts'

/** The title and a notice of two lines, at 100% text. */
const STATUS_HEIGHT = 84
const MIN_METER_HEIGHT = 128
const MAX_METER_SIZE = 340
/** The meter's part of the height above the status. The rest is margin. */
const FILL_RATIO = 0.92

function SessionStatus({ isNarrow }: { isNarrow: boolean }) {
  const toastContent = useToastContent()
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.status, isNarrow && styles.narrowStatus]}
    >
      <LimitedTextScale style={styles.fullWidth}>
        <SessionTitle variant={isNarrow ? 'label' : 'title'} isCentered />
      </LimitedTextScale>
      {toastContent ? (
        <View style={styles.fullWidth}>
          <Toast {...toastContent} maxLineCount={isNarrow ? 4 : 2} />
        </View>
      ) : (
        <SessionAdvice isNarrow={isNarrow} />
      )}
    </ScrollView>
  )
}

/**
 * The meter and the status, in the height that the screen leaves. The geometry depends only on
 * that height and the text scale, so no state, advice or toast moves a control.
 */
export function SessionPanel() {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
  const statusHeight = STATUS_HEIGHT * useTextScale()
  const stackedHeight = MIN_METER_HEIGHT + statusHeight
  const isLargeText = useIsLargeText()
  const isSideBySide = !isLargeText && height < stackedHeight
  const meterSize = isSideBySide
    ? MIN_METER_HEIGHT / METER_HEIGHT_RATIO
    : Math.min(
        (FILL_RATIO * (height - statusHeight)) / METER_HEIGHT_RATIO,
        width,
        MAX_METER_SIZE
      )

  return (
    <View
      // A covered screen can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setSize(layout)
      }
      style={[
        styles.panel,
        { minHeight: isLargeText ? stackedHeight : MIN_METER_HEIGHT },
      ]}
    >
      {width > 0 && meterSize > 0 && (
        <View style={[styles.content, isSideBySide && styles.sideBySide]}>
          <SessionMeter size={meterSize} />
          <View
            style={isSideBySide ? styles.sideStatus : { height: statusHeight }}
          >
            <SessionStatus isNarrow={isSideBySide} />
          </View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', gap: spacing.xs },
  sideStatus: { flex: 1 },
  status: { alignItems: 'center', gap: spacing.xs },
  narrowStatus: { flexGrow: 1, justifyContent: 'center' },
  fullWidth: { alignSelf: 'stretch' },
})
