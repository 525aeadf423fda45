import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { clamp } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { Button, IconButton } from '@/components/Button'
import { Header } from '@/components/Header'
import { Column } from '@/components/Layout'
import { Screen, ScrollContent } from '@/components/Screen'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { OutputCard } from './mic/OutputCard'
import { PermissionCard } from './mic/PermissionCard'
import { SessionActions } from './mic/SessionActions'
import { SettingChips } from './mic/SettingChips'
import { NowPlayingBar } from './common/NowPlayingBar'
import { SessionMeter } from './common/SessionMeter'
import { SessionStatus } from './common/SessionStatus'
import { DockedToast } from './common/Toasts'
import { useIsPro } from './common/useIsPro'

/** Height of everything except the meter, the now playing bar included. */
const CONTROLS_HEIGHT = 470

export function MicScreen({ navigation }: ScreenProps<'Mic'>) {
  const { t } = useTranslation()
  const { micPermission } = useFeatures().session
  const isPro = useIsPro()
  const isDenied = useStore(micPermission.store).status === 'denied'
  // The size depends only on the screen, so the mic button never moves.
  const [height, setHeight] = useState(useWindowDimensions().height)
  const meterSize = clamp(height - CONTROLS_HEIGHT, 172, 320)

  return (
    <Screen hasOwnStatus>
      <Column
        isFlexible
        onLayout={(event) =>
          setHeight(event.nativeEvent.layout.height || height)
        }
      >
        <Header title={t('common.appName')}>
          {!isPro && (
            <Button
              isCompact
              variant="tonal"
              label={t('mic.upgrade')}
              onPress={() => navigation.navigate('Upgrade')}
            />
          )}
          <IconButton
            icon="audio-lines"
            label={t('recordings.title')}
            onPress={() => navigation.navigate('RecordingLibrary')}
          />
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
        <ScrollContent contentContainerStyle={styles.content}>
          <OutputCard />
          <Column style={[styles.session, { paddingTop: meterSize / 20 }]}>
            <SessionMeter size={meterSize} />
            {isDenied ? <PermissionCard /> : <SessionStatus />}
          </Column>
          <SettingChips />
          <SessionActions />
        </ScrollContent>
        <DockedToast />
        <NowPlayingBar />
      </Column>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  session: { flexGrow: 1 },
})
