// The step that Gradle and CocoaPods run: builds the DSP module, then translates it to C.
import { execSync } from 'node:child_process'
import { delimiter, dirname } from 'node:path'

execSync('npm run build:dsp --silent', {
  cwd: new URL('../../../..', import.meta.url),
  // Xcode's PATH does not include the directory of Node and npm.
  env: {
    ...process.env,
    PATH: `${dirname(process.execPath)}${delimiter}${process.env.PATH}`,
  },
  stdio: 'inherit',
})
await import('./generateDspSource.mjs')
