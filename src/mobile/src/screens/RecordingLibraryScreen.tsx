import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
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
import { PlayerSheet } from './recordings/PlayerSheet'
import { RecordingRow } from './recordings/RecordingRow'
import { SelectionBar } from './recordings/SelectionBar'

export function RecordingLibraryScreen() {
  const { t } = useTranslation()
  const { library } = useFeatures().recordings
  const recordings = useStore(library.store, (state) => state.recordings)
  /** Null outside select mode. */
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null)
  const [openRecording, setOpenRecording] = useState<Recording | null>(null)
  const [renameTarget, setRenameTarget] = useState<Recording | null>(null)

  const toggleSelection = useCallback(({ id }: Recording) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      if (!ids.delete(id)) ids.add(id)
      return ids
    })
  }, [])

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
  const selectionBar = selectedIds && (
    <SelectionBar
      selectedRecordings={recordings.filter(({ id }) => selectedIds.has(id))}
      onSelectAll={() =>
        setSelectedIds(new Set(recordings.map(({ id }) => id)))
      }
      onDeleted={() => setSelectedIds(null)}
    />
  )

  return (
    <Screen overlay={renameDialog ?? playerSheet} footer={selectionBar}>
      <Header
        hasBackButton
        title={
          selectedIds
            ? t('recordings.selectedCount', { count: selectedIds.size })
            : t('recordings.title')
        }
      >
        {recordings.length > 0 && (
          <Button
            isCompact
            variant="tonal"
            label={t(selectedIds ? 'common.done' : 'recordings.select')}
            onPress={() => setSelectedIds(selectedIds ? null : new Set())}
          />
        )}
      </Header>
      <List
        data={recordings}
        renderItem={({ item }) => (
          <RecordingRow
            recording={item}
            isSelected={selectedIds?.has(item.id)}
            onPress={selectedIds ? toggleSelection : setOpenRecording}
            onRename={setRenameTarget}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="audio-lines" message={t('recordings.empty')} />
        }
      />
    </Screen>
  )
}
