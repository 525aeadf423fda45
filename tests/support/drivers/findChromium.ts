import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns the path of `CHROMIUM_PATH`, or of the first Chromium executable on `PATH`. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null)
}
