// The entry point of the bundle that the host runs.
import { connectRpc } from '../../support/connectRpc'
import { installGlobals, type HostPlatform } from './installGlobals'

declare function sendMessage(text: string): void

export async function launchApp(platform: HostPlatform) {
  installGlobals(platform)
  // Libraries read their native modules when they are imported.
  const { createHostApp } = await import('./createHostApp')
  return createHostApp(platform)
}

Object.assign(globalThis, {
  receiveMessage: connectRpc(sendMessage, launchApp).receiveText,
})
