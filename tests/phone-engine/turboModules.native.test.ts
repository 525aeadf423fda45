import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { BUILD_DIRECTORY, buildTargets } from './testHarness'

const readMobileFile = (path: string) =>
  readFileSync(join(import.meta.dirname, '../../src/mobile', path), 'utf8')
const findNames = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, name]) => name)

test("the C++ modules compile against codegen's output and define each method of their specs", () => {
  buildTargets('belter_modules')
  const symbols = execFileSync(
    'nm',
    [
      '--demangle',
      '--defined-only',
      join(BUILD_DIRECTORY, 'belter/libbelter_modules.a'),
    ],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  )
  for (const moduleName of ['AudioEngine', 'AudioCodec']) {
    const specMethods = findNames(
      readMobileFile(`src/native/specs/Native${moduleName}.ts`),
      /^ {2}(\w+)\(/gm
    )
    const definedMethods = findNames(
      symbols,
      new RegExp(` T belter::${moduleName}Module::(\\w+)`, 'g')
    )
    expect(specMethods).not.toEqual([])
    expect(definedMethods).toEqual(expect.arrayContaining(specMethods))
  }
})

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
