declare global {
  interface Window {
    tapClock?: { offsetMs: number; isPaused: boolean }
  }
}

/**
 * Runs in the page. The app ignores a tap whose timestamp is within `intervalMs` of the previous
 * one's. This adds that interval to the timestamps of each tap, so that tests need not wait.
 * Pointer events, which gestures and benchmarks read, keep their real timestamps.
 */
export function installTapClock(intervalMs: number) {
  if (window.tapClock) return
  const clock = (window.tapClock = { offsetMs: 0, isPaused: false })
  for (const type of ['mousedown', 'mouseup', 'click', 'keydown', 'keyup']) {
    addEventListener(
      type,
      (event) => {
        if (!clock.isPaused) clock.offsetMs += intervalMs
        Object.defineProperty(event, 'timeStamp', {
          value: event.timeStamp + clock.offsetMs,
        })
      },
      { capture: true }
    )
  }
}
