import type { ConfirmationAnswer } from '@/features/core/createConfirmations'
import type { Core } from '@/features/core/createCore'
import { t } from '@/i18n'
import type { SessionMachine } from './createSessionMachine'
import { isSpeakerWarningOpen, type WarningAnswer } from './reduceSession'

function convertAnswer(answer: ConfirmationAnswer): WarningAnswer {
  if (answer === 'alternative') return 'repeat'
  return answer ? 'confirm' : 'cancel'
}

/** Shows the warning exactly while the session state calls for it. */
export function connectSpeakerWarning(
  { confirmations }: Core,
  { store, dispatchEvent }: SessionMachine
) {
  let closeWarning: (() => void) | null = null

  store.subscribe((session) => {
    if (!isSpeakerWarningOpen(session)) {
      closeWarning?.()
      closeWarning = null
      return
    }
    closeWarning ??= confirmations.showConfirmation(
      {
        title: t('session.speakerWarning.title'),
        message: t('session.speakerWarning.message'),
        confirmLabel: t('session.speakerWarning.confirm'),
        alternativeLabel: t('session.speakerWarning.repeat'),
      },
      (answer) =>
        dispatchEvent({
          type: 'warningAnswered',
          answer: convertAnswer(answer),
        })
    )
  })
}
