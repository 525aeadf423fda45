import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Column } from '@/components/Layout'
import { Typography } from '@/components/Typography'
import { WindowOverlay } from '@/components/WindowOverlay'
import { useFeatures } from '@/features/FeaturesContext'

/** Shows the pending confirmation above `children`, except under the performance lock. */
export function ConfirmationHost({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const { core, session } = useFeatures()
  const { store, answerConfirmation } = core.confirmations
  const isLocked = useStore(session.store, (state) => state.isLocked)
  const confirmation = useStore(store, (state) =>
    isLocked ? null : state.confirmation
  )
  const declineConfirmation = () => answerConfirmation(false)
  return (
    <>
      <Column
        isFlexible
        collapsable={false}
        aria-hidden={confirmation !== null}
      >
        {children}
      </Column>
      {confirmation && (
        <WindowOverlay isModal>
          <Dialog
            title={confirmation.title}
            onCancel={declineConfirmation}
            actions={
              <>
                <Button
                  variant={
                    confirmation.isDestructive ? 'destructive' : 'filled'
                  }
                  label={confirmation.confirmLabel}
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
            <Typography color="onSurfaceVariant">
              {confirmation.message}
            </Typography>
          </Dialog>
        </WindowOverlay>
      )}
    </>
  )
}
