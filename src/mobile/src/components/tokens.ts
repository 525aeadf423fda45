/** `…Fill` colours are backgrounds for `onFill`. `accent`, `live`, `success` and `warning` are for text and icons. */
const LIGHT_PALETTE = {
  accent: '#5A3FE0',
  accentFill: '#5A3FE0',
  accentContainer: '#ECE8FF',
  textSelection: '#9483EB',
  live: '#C41840',
  liveFill: '#D6204B',
  liveContainer: '#FDE8ED',
  neutralFill: '#605C73',
  onFill: '#FFFFFF',
  success: '#0E7A46',
  warning: '#8A5300',
  warningContainer: '#FFF1DB',
  meterNormal: '#17A05E',
  meterHigh: '#D07F00',
  background: '#F7F6FB',
  surface: '#FFFFFF',
  outline: '#E3E1EC',
  outlineStrong: '#8E8AA0',
  track: '#D6D3E3',
  onSurface: '#1A1726',
  onSurfaceVariant: '#605C73',
  inverseSurface: '#2C2940',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#C9BEFF',
  scrim: 'rgba(19, 17, 28, 0.5)',
  transparent: 'transparent',
}

export type Palette = typeof LIGHT_PALETTE
export type ColorName = keyof Palette

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  accent: '#B3A4FF',
  accentFill: '#6A4FF0',
  accentContainer: '#2F2858',
  live: '#FF7A96',
  liveContainer: '#451A2A',
  success: '#4FD694',
  warning: '#FFC05C',
  warningContainer: '#3B2C14',
  meterNormal: '#22BB71',
  meterHigh: '#F5A524',
  background: '#13111C',
  surface: '#211E31',
  outline: '#35314B',
  track: '#46415F',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#B9B5CC',
  inverseSurface: '#E3E1EC',
  onInverseSurface: '#1A1726',
  inverseAccent: '#4B2FD0',
  scrim: 'rgba(0, 0, 0, 0.65)',
}

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE }

export type ColorScheme = keyof typeof PALETTES

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radius = { control: 12, card: 16, sheet: 24, full: 999 }

export const MIN_TOUCH_SIZE = 44

export const opacity = { pressed: 0.65, disabled: 0.4 }

export const textStyles = {
  display: { fontFamily: 'Figtree-Bold', fontSize: 30, lineHeight: 36 },
  title: { fontFamily: 'Figtree-Bold', fontSize: 21, lineHeight: 28 },
  label: { fontFamily: 'Figtree-Bold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Figtree-Regular', fontSize: 16, lineHeight: 22 },
  labelSmall: { fontFamily: 'Figtree-SemiBold', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Figtree-Regular', fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: 'Figtree-SemiBold', fontSize: 12, lineHeight: 14 },
} as const
