import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { globSync } from 'tinyglobby'
import { MOBILE_DIRECTORY, resolvePackagePath } from './projectFiles'

export interface GeneratedModule {
  /** The name of the TypeScript spec file, such as `NativeBilling`. */
  name: string
  cppClass: string
  /** Empty for a C++ module, as is `objectiveCProtocol`. */
  javaClass: string
  objectiveCProtocol: string
}

const findSection = (text: string, start: string, end: string) =>
  text.split(start)[1]?.split(end)[0] ?? ''

/** Runs React Native's codegen for the app and its libraries, and returns the app's modules. */
export function runCodegen(): GeneratedModule[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'belter-codegen-'))
  function readOutput(pattern: string): string {
    const [filePath] = globSync(pattern, {
      cwd: outputDirectory,
      absolute: true,
    })
    return filePath ? readFileSync(filePath, 'utf8') : ''
  }

  try {
    execFileSync(
      process.execPath,
      [
        resolvePackagePath(
          'react-native/scripts/generate-codegen-artifacts.js'
        ),
        `--path=${MOBILE_DIRECTORY}`,
        `--outputPath=${outputDirectory}`,
        '--targetPlatform=all',
      ],
      { cwd: MOBILE_DIRECTORY }
    )
    const cppHeader = readOutput('**/BelterSpecsJSI.h')
    const objectiveCHeader = readOutput('**/ios/**/BelterSpecs.h')
    const specPaths = globSync('src/native/specs/Native*.ts', {
      cwd: MOBILE_DIRECTORY,
    })
    return specPaths.map((specPath) => {
      const { name } = path.parse(specPath)
      const cppClass = findSection(cppHeader, `${name}CxxSpec :`, 'private:')
      if (!cppClass) throw new Error(`Codegen ignored ${specPath}`)
      return {
        name,
        cppClass,
        javaClass: readOutput(`**/${name}Spec.java`),
        objectiveCProtocol: findSection(
          objectiveCHeader,
          `@protocol ${name}Spec `,
          '@end'
        ),
      }
    })
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}
