import type { PickedFile } from '@/services/FileSystem'

/** The browser opens its file chooser only within a few seconds of a user gesture. */
export async function pickAudioFiles(): Promise<PickedFile[]> {
  // No `accept` filter: it would hide audio files with a wrong or missing extension.
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
  })
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input)
  try {
    await new Promise((resolve) => {
      input.addEventListener('change', resolve)
      input.addEventListener('cancel', resolve)
      input.showPicker()
    })
  } finally {
    input.remove()
  }
  return Array.from(input.files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    sizeBytes: file.size,
  }))
}
