/** Runs in the page. Checks the top layer's sizes, its horizontal overflow and what a toast covers. */
export function findLayoutFaults() {
  const faults = []
  const phone = document.getElementById('phone')
  const frame = phone.getBoundingClientRect()
  const toast = phone.querySelector('[role=status]')
  const controls = ['button', 'radio', 'tab', 'checkbox', 'slider', 'switch']
    .map((role) => `[role=${role}]`)
    .join()

  function isCoveredByToast(element) {
    if (!toast || toast.contains(element)) return false
    const [a, b] = [toast, element].map((node) => node.getBoundingClientRect())
    const x = (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2
    const y = (Math.max(a.top, b.top) + Math.min(a.bottom, b.bottom)) / 2
    // Hit testing omits the part of an element that is scrolled out of view.
    const elements = document.elementsFromPoint(x, y)
    return elements.includes(toast) && elements.includes(element)
  }

  for (const element of phone.querySelectorAll(`${controls}, [dir=auto]`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]'))
      continue
    const { left, right, width, height } = element.getBoundingClientRect()
    const name = element.ariaLabel ?? element.textContent
    if (left < frame.left || right > frame.right + 0.5)
      faults.push(
        `"${name}" spans x=${left - frame.left}..${right - frame.left}`
      )
    if (element.matches(controls) && Math.min(width, height) < 43.5)
      faults.push(`"${name}" measures ${width}×${height}`)
    if (isCoveredByToast(element)) faults.push(`a toast covers "${name}"`)
  }
  return faults
}
