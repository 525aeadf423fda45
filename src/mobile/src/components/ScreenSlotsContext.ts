import { createContext, type ReactNode } from 'react'

/** Elements that depend on the features, and that screens, sheets and dialogs lay out. */
export const ScreenSlotsContext = createContext<{
  toasts?: ReactNode
  liveBar?: ReactNode
}>({})
