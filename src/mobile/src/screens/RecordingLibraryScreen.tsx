import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { EmptyState } from '@/components/EmptyState'
import { Header } from '@/components/Header'
import { List } from '@/components/List'
import { NameDialog } from '@/components/NameDialog'
import { Screen } from '@/components/Screen'
import { useFeatures } from '@/features/FeaturesContext'
import {
  recordingNameSchema,
  type Recording,
} from '@/features/recordings/recording'
import { SelectButton } from './library/SelectButton'
import { SelectionBar } from './library/SelectionBar'
import { useSelection } from './library/useSelection'
import { PlayerSheet } from './recordings/PlayerSheet'
import { RecordingCheckboxRow, RecordingRow } from './recordings/RecordingRow'
import { UnsavedNotice } from './recordings/UnsavedNotice'

export function RecordingLibraryScreen() {
  const { t } = useTranslation()
  const { library } = useFeatures().recordings
  const recordings = useStore(library.store, (state) => state.recordings)
  const selection = useSelection(recordings)
  const [openRecording, setOpenRecording] = useState<Recording | null>(null)
  const [renameTarget, setRenameTarget] = useState<Recording | null>(null)

  const renameDialog = renameTarget && (
    <NameDialog
      title={t('recordings.renameTitle')}
      initialName={renameTarget.name}
      schema={recordingNameSchema}
      onSubmit={(name) => library.renameRecording(renameTarget.id, name)}
      onClose={() => setRenameTarget(null)}
    />
  )
  const playerSheet = openRecording && (
    <PlayerSheet
      recording={openRecording}
      onRename={setRenameTarget}
      onClose={() => setOpenRecording(null)}
    />
  )
  const selectionBar = selection.isActive && (
    <SelectionBar
      selection={selection}
      listedItems={recordings}
      actions={[
        {
          icon: 'share',
          label: t('common.share'),
          onPress: () => library.shareRecordings(selection.selectedItems),
        },
      ]}
      onDelete={library.deleteRecordings}
    />
  )

  return (
    <Screen overlay={renameDialog ?? playerSheet} footer={selectionBar}>
      <Header
        hasBackButton
        title={
          selection.isActive
            ? t('selection.count', { count: selection.selectedItems.length })
            : t('recordings.title')
        }
      >
        {recordings.length > 0 && <SelectButton selection={selection} />}
      </Header>
      <UnsavedNotice />
      <List
        data={recordings}
        renderItem={({ item }) =>
          selection.isActive ? (
            <RecordingCheckboxRow {...selection.getRowProps(item)} />
          ) : (
            <RecordingRow
              recording={item}
              onPress={setOpenRecording}
              onRename={setRenameTarget}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState icon="audio-lines" message={t('recordings.empty')} />
        }
      />
    </Screen>
  )
}
