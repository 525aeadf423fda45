import type { ReactNode } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { ColorSchemeContext } from './theme'

/** Gives `children` and the status bar the system's colour scheme. */
export function ThemeProvider({
  isAlwaysDark,
  children,
}: {
  isAlwaysDark?: boolean
  children: ReactNode
}) {
  const isDark = useColorScheme() === 'dark' || isAlwaysDark
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  )
}
