import type { OutputRoute, RoutingState } from '@/services/AudioRouting'

export function isWirelessRoute({ type }: OutputRoute): boolean {
  return type === 'bluetooth' || type === 'cast'
}

/** The hands-free profile has call quality and takes over the input, so it is never offered. */
export function listUsableRoutes(state: RoutingState): OutputRoute[] {
  return state.availableRoutes.filter((route) => !route.isHandsFree)
}
