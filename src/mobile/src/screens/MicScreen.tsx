import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button, IconButton } from '@/components/Button'
import { Header } from '@/components/Header'
import { Screen, ScrollContent } from '@/components/Screen'
import { SegmentedControl } from '@/components/SegmentedControl'
import { useIsLargeText } from '@/components/TextScale'
import { spacing } from '@/components/tokens'
import { useFeatures } from '@/features/FeaturesContext'
import type { ScreenProps } from '@/navigation/routes'
import { NowPlayingBar } from './common/NowPlayingBar'
import { SessionPanel } from './common/SessionPanel'
import { useIsPro } from './common/useIsPro'
import { useIsShortScreen } from './common/useIsShortScreen'
import { AddSongButton } from './mic/AddSongButton'
import { OutputCard } from './mic/OutputCard'
import { QuickControls } from './mic/QuickControls'
import { SessionActions } from './mic/SessionActions'
import { SettingChips } from './mic/SettingChips'

const MIC_MODES = ['live', 'repeat'] as const

const sessionControls = (
  <>
    <SessionPanel />
    <QuickControls />
  </>
)

export function MicScreen({ navigation }: ScreenProps<'Mic'>) {
  const { t } = useTranslation()
  const { session } = useFeatures()
  const mode = useStore(session.store, (state) => state.mode)
  const isPro = useIsPro()
  const gap = useIsShortScreen() ? spacing.xs : spacing.sm
  // Large text would push the mic button and its status out of view.
  const isPanelFirst = useIsLargeText()
  const recordingsButtonProps = {
    icon: 'audio-lines',
    label: t('recordings.title'),
    onPress: () => navigation.navigate('RecordingLibrary'),
  } as const

  return (
    <Screen hasOwnStatus>
      <Header title={t('common.appName')}>
        {isPro ? (
          <Button isCompact variant="tonal" {...recordingsButtonProps} />
        ) : (
          <>
            <Button
              isCompact
              variant="tonal"
              label={t('mic.upgrade')}
              onPress={() => navigation.navigate('Upgrade')}
            />
            <IconButton {...recordingsButtonProps} />
          </>
        )}
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      <ScrollContent contentContainerStyle={{ gap, paddingBottom: 0 }}>
        {isPanelFirst && sessionControls}
        <OutputCard />
        <SegmentedControl
          label={t('mic.mode')}
          options={MIC_MODES.map((value) => ({
            value,
            label: t(`mic.modes.${value}`),
          }))}
          value={mode}
          onChange={session.setMode}
        />
        {!isPanelFirst && sessionControls}
        <SettingChips />
      </ScrollContent>
      <SessionActions />
      <NowPlayingBar emptyContent={<AddSongButton />} />
    </Screen>
  )
}
