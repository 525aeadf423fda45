const DOUBLE_TAP_INTERVAL_MS = 300

let acceptedTapEndMs = -Infinity

/**
 * Returns false for a tap that starts within `DOUBLE_TAP_INTERVAL_MS` of the last accepted one,
 * on any control, because the first tap can reveal or move another control under the finger.
 * Pass the events' own timestamps: rendering after the first tap delays the second one's handler.
 */
export function acceptTap(startMs: number, endMs: number): boolean {
  if (Math.abs(startMs - acceptedTapEndMs) <= DOUBLE_TAP_INTERVAL_MS)
    return false
  acceptedTapEndMs = endMs
  return true
}
