import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { PALETTES, radius, type ColorScheme, type Palette } from './tokens'

/** The root provides the system's scheme. A subtree can override it. */
export const ColorSchemeContext = createContext<ColorScheme>('light')

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)]
}

/** Like `StyleSheet.create` for styles with colours. The returned hook follows the scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (palette: Palette) => Styles
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(PALETTES.light)),
    dark: StyleSheet.create(getStyles(PALETTES.dark)),
  }
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)]
  }
}

export const useCardStyles = createStylesHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: palette.accentContainer,
    borderColor: palette.accent,
    boxShadow: `inset 0 0 0 1px ${palette.accent}`,
  },
}))
