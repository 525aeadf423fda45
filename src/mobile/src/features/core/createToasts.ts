import { createStore } from 'zustand'

const MAX_TOAST_COUNT = 3

export function createToasts() {
  const store = createStore<{ messages: string[] }>(() => ({ messages: [] }))
  const getOtherMessages = (message: string) =>
    store.getState().messages.filter((other) => other !== message)

  return {
    store,
    showToast(message: string) {
      store.setState({
        messages: [...getOtherMessages(message), message].slice(
          -MAX_TOAST_COUNT
        ),
      })
    },
    dismissToast(message: string) {
      store.setState({ messages: getOtherMessages(message) })
    },
  }
}
