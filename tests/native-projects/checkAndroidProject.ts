import path from 'node:path'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import { globSync } from 'tinyglobby'
import {
  checkRelativePaths,
  findCaptures,
  resolvePackagePath,
  type Problems,
  type ProjectFiles,
} from './projectFiles'

const COMPONENT_DECLARATION =
  /^class (\w+) :\s+\w*(?:Activity|Application|Receiver|Service)\(\)/gm
const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*(?:class|fun|object|val) (?:<\w+> )?(?:\w+\.)?(\w+)/gm
/** Project imports, other than those of classes that Gradle generates. */
const PROJECT_IMPORT = /^import (app\.belter\.mic\.(?!specs\.|R$)[\w.]+)$/gm

type ManifestElement = { name: string; foregroundServiceType?: string }

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
})

const getPackageName = (source: string) =>
  findCaptures(source, /^package (\S+)/gm)[0]

const listQualifiedNames = (sources: string[], declaration: RegExp) =>
  sources.flatMap((source) =>
    findCaptures(source, declaration).map(
      (name) => `${getPackageName(source)}.${name}`
    )
  )

function isLibraryClass(className: string): boolean {
  const pattern = `*/android/src/main/java/${className.replaceAll('.', '/')}.*`
  return globSync(pattern, { cwd: resolvePackagePath('.') }).length > 0
}

/** Returns each definition as `type/name`. */
function listResources(files: ProjectFiles, filePath: string): string[] {
  const text = files.readText(filePath)
  const [type] = path.basename(path.dirname(filePath)).split('-')
  if (type !== 'values') {
    const name = path.parse(filePath).name
    return [`${type}/${name}`, ...findCaptures(text, /"@\+(id\/\w+)"/g)]
  }
  return [...text.matchAll(/<(\w+) name="([\w.]+)"/g)].map(
    (match) => `${match[1]}/${match[2]}`
  )
}

function* checkManifest(
  files: ProjectFiles,
  moduleName: string,
  sources: string[]
): Problems {
  const manifestPath = `android/${moduleName}/src/main/AndroidManifest.xml`
  const { manifest } = manifestParser.parse(files.readText(manifestPath))
  const buildScript = files.readText(`android/${moduleName}/build.gradle`)
  const [namespace] = findCaptures(buildScript, /namespace = "(.+)"/g)
  const { activity, receiver, service } = manifest.application
  const components = [manifest.application, activity, receiver, service]
    .flat()
    .filter((element) => element?.name) as ManifestElement[]

  const declaredClasses = components.map(({ name }) =>
    name.replace(/^\./, `${namespace}.`)
  )
  const definedClasses = listQualifiedNames(sources, COMPONENT_DECLARATION)
  for (const name of declaredClasses) {
    if (!definedClasses.includes(name) && !isLibraryClass(name)) {
      yield `${manifestPath}: class ${name} does not exist`
    }
  }
  for (const name of definedClasses) {
    if (!declaredClasses.includes(name)) {
      yield `${manifestPath}: component ${name} is not declared`
    }
  }

  const serviceTypes = components.flatMap(
    (component) => component.foregroundServiceType?.split('|') ?? []
  )
  const requiredPermissions = [
    ...findCaptures(sources.join('\n'), /Manifest\.permission\.(\w+)/g),
    ...serviceTypes.flatMap((type) => [
      'FOREGROUND_SERVICE',
      `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
    ]),
  ]
  const permissions: ManifestElement[] = [
    manifest['uses-permission'] ?? [],
  ].flat()
  for (const permission of requiredPermissions) {
    if (
      !permissions.some(
        ({ name }) => name === `android.permission.${permission}`
      )
    ) {
      yield `${manifestPath}: permission ${permission} is not declared`
    }
  }
}

function* checkModule(files: ProjectFiles, moduleName: string): Problems {
  const sourceSet = `^android/(${moduleName}/src/main|common)/`
  const sources = files.readTexts(new RegExp(`${sourceSet}.*\\.kt$`))
  const kotlin = sources.join('\n')
  yield* checkManifest(files, moduleName, sources)

  const declaredNames = listQualifiedNames(sources, TOP_LEVEL_DECLARATION)
  for (const name of findCaptures(kotlin, PROJECT_IMPORT)) {
    if (!declaredNames.includes(name)) {
      yield `${moduleName}: import ${name} does not resolve`
    }
  }

  const resources = files
    .listFiles(new RegExp(`${sourceSet}res/`))
    .flatMap((filePath) => listResources(files, filePath))
  const xml = files.readTexts(new RegExp(`${sourceSet}.*\\.xml$`)).join('\n')
  const references = [
    ...findCaptures(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g),
    // AppCompat defines the abc_ resources.
    ...findCaptures(xml, /[">]@(\w+\/(?!abc_)\w+)/g),
  ]
  for (const reference of references.map((name) => name.replace('.', '/'))) {
    if (!resources.includes(reference)) {
      yield `${moduleName}: resource ${reference} does not exist`
    }
  }
}

export function* checkAndroidProject(files: ProjectFiles): Problems {
  for (const filePath of files.listFiles(/^android\/.*\.xml$/)) {
    const result = XMLValidator.validate(files.readText(filePath))
    if (result !== true) yield `${filePath}: invalid XML: ${result.err.msg}`
  }
  for (const filePath of files.listFiles(/\.gradle$/)) {
    const localPaths =
      /(?:(?:project\.|(?<![\w.]))file\(|apply from: |includeBuild\()"([^"$]+)"/g
    yield* checkRelativePaths(files, filePath, localPaths)
    const rootPaths = /rootProject\.file\("([^"$]+)"/g
    yield* checkRelativePaths(files, filePath, rootPaths, 'android')
  }

  const settings = files.readText('android/settings.gradle')
  for (const filePath of files.listFiles(/^android\/\w+\/build\.gradle$/)) {
    const moduleName = filePath.split('/')[1]
    if (!settings.includes(`include ":${moduleName}"`)) {
      yield `android/settings.gradle: module ${moduleName} is not included`
    }
    yield* checkModule(files, moduleName)
  }
}
