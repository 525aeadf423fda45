import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { InertView } from '@/components/InertView'
import { Typography } from '@/components/Typography'
import { WindowOverlay } from '@/components/WindowOverlay'
import type { Confirmation } from '@/features/core/createConfirmations'
import { useFeatures } from '@/features/FeaturesContext'

function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }) {
  const { t } = useTranslation()
  const { answerConfirmation } = useFeatures().core.confirmations
  const { title, message, confirmLabel, alternativeLabel, isDestructive } =
    confirmation
  const confirmVariant = alternativeLabel ? 'tonal' : 'filled'
  const declineConfirmation = () => answerConfirmation(false)
  return (
    <Dialog
      title={title}
      onCancel={declineConfirmation}
      actions={
        <>
          {alternativeLabel && (
            <Button
              label={alternativeLabel}
              onPress={() => answerConfirmation('alternative')}
            />
          )}
          <Button
            variant={isDestructive ? 'destructive' : confirmVariant}
            label={confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={declineConfirmation}
          />
        </>
      }
    >
      <Typography color="onSurfaceVariant">{message}</Typography>
    </Dialog>
  )
}

/** Shows the pending confirmation above `children`, except under the performance lock. */
export function ConfirmationHost({ children }: { children: ReactNode }) {
  const { core, session } = useFeatures()
  const isLocked = useStore(session.store, (state) => state.isLocked)
  const confirmation = useStore(core.confirmations.store, (state) =>
    isLocked ? null : state.confirmation
  )
  return (
    <>
      <InertView
        isInert={confirmation !== null}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </InertView>
      {confirmation && (
        <WindowOverlay>
          <ConfirmationDialog confirmation={confirmation} />
        </WindowOverlay>
      )}
    </>
  )
}
