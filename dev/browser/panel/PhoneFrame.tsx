import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { createStore, useStore } from 'zustand'
import { Select } from './controls'

/** Narrower windows show the app without a frame. page.css has the same breakpoint. */
const MIN_FRAMED_WINDOW_WIDTH = 600

const PHONES = {
  '320x568': { width: 320, height: 568, top: 20, bottom: 0 },
  '375x667': { width: 375, height: 667, top: 20, bottom: 0 },
  '390x844': { width: 390, height: 844, top: 47, bottom: 34 },
  '430x932': { width: 430, height: 932, top: 59, bottom: 34 },
}
type PhoneSize = keyof typeof PHONES

const frameStore = createStore<{ size: PhoneSize }>(() => ({ size: '390x844' }))

export function PhoneSizeSelect() {
  return (
    <Select
      label="Screen"
      value={useStore(frameStore).size}
      options={Object.keys(PHONES) as PhoneSize[]}
      onChange={(size) => frameStore.setState({ size })}
    />
  )
}

/** A `SafeAreaProvider` with the selected phone's insets, which also draws its cutout and home indicator. */
export function PhoneFrame({ children }: { children?: ReactNode }) {
  const { width, height, top, bottom } = PHONES[useStore(frameStore).size]
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH
  const insets = {
    top: isFramed ? top : 0,
    bottom: isFramed ? bottom : 0,
    left: 0,
    right: 0,
  }
  return (
    <SafeAreaProvider>
      <style>{`#phone { --width: ${width}px; --height: ${height}px }`}</style>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {insets.bottom > 0 && (
        <>
          <div className="cutout" style={{ height: top - 22 }} />
          <div className="home-indicator" />
        </>
      )}
    </SafeAreaProvider>
  )
}
