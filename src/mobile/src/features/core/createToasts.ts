import { createStore } from 'zustand'

const MAX_TOAST_COUNT = 3

export interface ToastAction {
  label: string
  onPress(): unknown
}

interface ToastsState {
  /** Oldest first, without duplicates. */
  messages: string[]
  actionsByMessage: ReadonlyMap<string, ToastAction | undefined>
}

export function createToasts() {
  const store = createStore<ToastsState>(() => ({
    messages: [],
    actionsByMessage: new Map(),
  }))

  const getOtherEntries = (message: string) =>
    [...store.getState().actionsByMessage].filter(([key]) => key !== message)

  function setEntries(entries: [string, ToastAction | undefined][]) {
    const actionsByMessage = new Map(entries.slice(-MAX_TOAST_COUNT))
    store.setState({ messages: [...actionsByMessage.keys()], actionsByMessage })
  }

  return {
    store,
    showToast(message: string, action?: ToastAction) {
      setEntries([...getOtherEntries(message), [message, action]])
    },
    dismissToast(message: string) {
      setEntries(getOtherEntries(message))
    },
  }
}
