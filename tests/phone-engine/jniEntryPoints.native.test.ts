import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'

const readMobileFile = (path: string) =>
  readFileSync(join(import.meta.dirname, '../../src/mobile', path), 'utf8')
const findNames = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name)

test('each external function of AudioControl.kt has a JNI entry point', () => {
  const declared = findNames(
    readMobileFile(
      'android/app/src/main/java/app/belter/mic/audio/AudioControl.kt'
    ),
    /external fun (\w+)/g
  )
  const defined = findNames(
    readMobileFile('cpp/platform/android/JniEntryPoints.cpp'),
    /Java_app_belter_mic_audio_AudioControl_(\w+)/g
  )
  expect(declared).not.toEqual([])
  expect(defined).toEqual(declared)
})
