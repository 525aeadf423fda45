/** A function of time that is linear between `points`, which are `[seconds, value]`, and constant outside. */
export function createSchedule(
  ...points: [seconds: number, value: number][]
): (seconds: number) => number {
  return (seconds) => {
    const nextIndex = points.findIndex(
      ([pointSeconds]) => pointSeconds > seconds
    )
    if (nextIndex <= 0) return points.at(nextIndex)![1]
    const [[startSeconds, startValue], [endSeconds, endValue]] = points.slice(
      nextIndex - 1
    )
    return (
      startValue +
      ((endValue - startValue) * (seconds - startSeconds)) /
        (endSeconds - startSeconds)
    )
  }
}
