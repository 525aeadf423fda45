import { createStore } from 'zustand'
import { t } from '@/i18n'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  /** A recommended action that avoids the risk which the question is about. */
  alternativeLabel?: string
  isDestructive?: boolean
}

export type ConfirmationAnswer = boolean | 'alternative'

/** Holds the one question that is on screen. A new question declines the previous one. */
export function createConfirmations() {
  const store = createStore<{ confirmation: Confirmation | null }>(() => ({
    confirmation: null,
  }))
  let handleAnswer: ((answer: ConfirmationAnswer) => void) | null = null

  function closeConfirmation() {
    handleAnswer = null
    store.setState({ confirmation: null })
  }

  function answerConfirmation(answer: ConfirmationAnswer) {
    const onAnswer = handleAnswer
    closeConfirmation()
    onAnswer?.(answer)
  }

  /** Returns the function that closes the question without an answer. */
  function showConfirmation(
    confirmation: Confirmation,
    onAnswer: (answer: ConfirmationAnswer) => void
  ): () => void {
    answerConfirmation(false)
    handleAnswer = onAnswer
    store.setState({ confirmation })
    return () => {
      if (handleAnswer === onAnswer) closeConfirmation()
    }
  }

  /** @param signal Aborting it closes the question, which counts as declined. */
  function requestConfirmation(
    confirmation: Confirmation,
    signal?: AbortSignal
  ): Promise<boolean> {
    return new Promise((resolve) => {
      if (signal?.aborted) return resolve(false)
      const closeQuestion = showConfirmation(confirmation, (answer) =>
        resolve(answer === true)
      )
      signal?.addEventListener('abort', () => {
        closeQuestion()
        resolve(false)
      })
    })
  }

  return {
    store,
    showConfirmation,
    requestConfirmation,
    answerConfirmation,
    confirmDeletion: (text: Pick<Confirmation, 'title' | 'message'>) =>
      requestConfirmation({
        ...text,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }),
  }
}
