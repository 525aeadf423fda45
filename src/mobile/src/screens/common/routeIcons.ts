import type { IconName } from '@/components/Icon'
import type { RouteType } from '@/services/AudioRouting'

export const ROUTE_ICONS: Record<RouteType, IconName> = {
  cast: 'cast',
  bluetooth: 'bluetooth',
  wired: 'cable',
  usb: 'usb',
  builtin: 'smartphone',
}
