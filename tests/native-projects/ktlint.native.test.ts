import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { MOBILE_DIRECTORY } from './projectFiles'

function runKtlint(directory: string) {
  const { error, status, stdout } = spawnSync(
    'ktlint',
    ['--relative', '**/*.kt', '!**/build/**'],
    { cwd: directory, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }
  )
  if (error) throw new Error('ktlint must be on PATH', { cause: error })
  return { status, stdout }
}

test('all Kotlin parses and passes ktlint', () => {
  // The output would contain a warning if no file matched.
  expect(runKtlint(path.join(MOBILE_DIRECTORY, 'android'))).toEqual({
    status: 0,
    stdout: '',
  })
})

test('ktlint detects a syntax error', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'belter-ktlint-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  writeFileSync(path.join(directory, 'Invalid.kt'), 'fun main( {\n')
  expect(runKtlint(directory)).toEqual({
    status: 1,
    stdout: expect.stringContaining('Not a valid Kotlin file'),
  })
})
