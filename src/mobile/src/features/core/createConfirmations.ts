import { createStore } from 'zustand'
import { t } from '@/i18n'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  isDestructive?: boolean
}

/** Holds the one question that is on screen. A new request declines the previous one. */
export function createConfirmations() {
  const store = createStore<{ confirmation: Confirmation | null }>(() => ({
    confirmation: null,
  }))
  let resolveAnswer: ((isConfirmed: boolean) => void) | undefined

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    resolveAnswer?.(false)
    return new Promise((resolve) => {
      resolveAnswer = resolve
      store.setState({ confirmation })
    })
  }

  return {
    store,
    requestConfirmation,
    confirmDeletion: (text: Pick<Confirmation, 'title' | 'message'>) =>
      requestConfirmation({
        ...text,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }),

    answerConfirmation(isConfirmed: boolean) {
      store.setState({ confirmation: null })
      resolveAnswer?.(isConfirmed)
    },
  }
}
