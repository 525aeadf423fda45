export const palette = {
  accent: '#5A3FE0',
  accentContainer: '#ECE8FF',
  accentMuted: '#9483EB',
  onAccent: '#FFFFFF',
  live: '#D6204B',
  liveContainer: '#FDE8ED',
  onLiveContainer: '#B0163B',
  meterNormal: '#17A05E',
  meterHigh: '#E08A00',
  warningContainer: '#FFF1DB',
  onWarningContainer: '#7A4A00',
  background: '#F7F6FB',
  surface: '#FFFFFF',
  outline: '#E3E1EC',
  outlineStrong: '#8E8AA0',
  onSurface: '#1A1726',
  onSurfaceVariant: '#605C73',
  darkBackground: '#13111C',
  darkSurface: '#2C2940',
  onDark: '#FFFFFF',
  onDarkVariant: '#B9B5CC',
  scrim: 'rgba(19, 17, 28, 0.5)',
  transparent: 'transparent',
} as const

export type ColorName = keyof typeof palette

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
} as const

export const cardStyle = {
  backgroundColor: palette.surface,
  borderColor: palette.outline,
  borderRadius: radius.card,
  borderWidth: 1,
} as const

export const selectedCardStyle = {
  backgroundColor: palette.accentContainer,
  borderColor: palette.accent,
  boxShadow: `inset 0 0 0 1px ${palette.accent}`,
} as const
