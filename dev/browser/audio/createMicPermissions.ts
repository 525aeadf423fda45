import type { Permissions } from '@/services/Permissions'
import { hasErrorName } from '../files/opfs'
import { requestMicStream, stopStream } from './graph/connectMicSource'

/** @param isPermissionNeeded False while the mic is fed by a source other than the microphone. */
export function createMicPermissions(
  isPermissionNeeded: () => boolean
): Permissions {
  // The browser's state stays `prompt` if it accepts a request without storing the decision.
  let isRequestAccepted = false

  return {
    async getMicPermission() {
      if (!isPermissionNeeded()) return 'granted'
      const { state } = await navigator.permissions.query({
        name: 'microphone',
      })
      if (state !== 'prompt') return state
      return isRequestAccepted ? 'granted' : 'undetermined'
    },

    async requestMicPermission() {
      if (!isPermissionNeeded()) return 'granted'
      try {
        stopStream(await requestMicStream())
        isRequestAccepted = true
      } catch (error) {
        // A missing or busy device is not a refusal; `openMic` reports it.
        isRequestAccepted = !hasErrorName(error, 'NotAllowedError')
      }
      return isRequestAccepted ? 'granted' : 'denied'
    },

    async openAppSettings() {
      // A page cannot open the browser's settings.
      window.alert(
        'Select the icon at the left of the address bar, and allow the microphone.'
      )
    },
  }
}
