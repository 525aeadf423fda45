import type { IconName } from '@/components/Icon'
import type { StatusIcon } from '@/components/IconLabel'
import type { RouteType } from '@/services/AudioRouting'

export const ROUTE_ICONS: Record<RouteType, IconName> = {
  cast: 'cast',
  bluetooth: 'bluetooth',
  wired: 'cable',
  usb: 'usb',
  builtin: 'smartphone',
}

export const LEVEL_ICONS = {
  'too-quiet': { icon: 'arrow-up', color: 'warning' },
  good: { icon: 'check', color: 'success' },
  'too-loud': { icon: 'arrow-down', color: 'warning' },
} satisfies Record<string, StatusIcon>

export const FEEDBACK_MARGIN_ICONS = {
  ample: { icon: 'shield-check', color: 'success' },
  low: { icon: 'shield-alert', color: 'warning' },
  exceeded: { icon: 'shield-x', color: 'live' },
} satisfies Record<string, StatusIcon>
