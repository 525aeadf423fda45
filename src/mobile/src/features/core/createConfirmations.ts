import { createStore } from 'zustand'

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

  return {
    store,
    requestConfirmation(confirmation: Confirmation): Promise<boolean> {
      resolveAnswer?.(false)
      return new Promise((resolve) => {
        resolveAnswer = resolve
        store.setState({ confirmation })
      })
    },
    answerConfirmation(isConfirmed: boolean) {
      store.setState({ confirmation: null })
      resolveAnswer?.(isConfirmed)
    },
  }
}
