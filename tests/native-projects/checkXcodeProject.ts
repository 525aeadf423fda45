import { checkPropertyLists } from './checkPropertyLists'
import { listDescendants, parseSwift } from './checkSwiftSources'
import {
  checkRelativePaths,
  findCaptures,
  type Problems,
  type ProjectFiles,
} from './projectFiles'
import {
  PROJECT_PATH,
  readSwiftSource,
  readXcodeProject,
  type XcodeTarget,
} from './readXcodeProject'

const PATH_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
]

const listTopLevelNames = (source: string) =>
  findCaptures(
    source,
    /^(?:final )?(?:actor|class|enum|func|struct|typealias) (\w+)/gm
  )

function findUndefinedObjectIds(files: ProjectFiles): string[] {
  const project = files.readText(PROJECT_PATH)
  const definedIds = findCaptures(project, /^\t\t([0-9A-F]{24}) /gm)
  const references = [project, ...files.readTexts(/\.xcscheme$/)].join('\n')
  return findCaptures(references, /\b([0-9A-F]{24})\b/g).filter(
    (id) => !definedIds.includes(id)
  )
}

function* checkTargetFiles(files: ProjectFiles, target: XcodeTarget): Problems {
  const { name, settings, sourcePaths, resourcePaths } = target
  const settingPaths = PATH_SETTINGS.filter((key) => settings[key]).map(
    (key) => `ios/${settings[key]}`
  )
  for (const filePath of [...sourcePaths, ...resourcePaths, ...settingPaths]) {
    if (!files.hasPath(filePath)) yield `${name}: ${filePath} does not exist`
  }

  const source = readSwiftSource(files, target)
  const ownNames = listTopLevelNames(source)
  const usedNames = listDescendants(parseSwift(source))
    .filter((node) => String(node.kind()).endsWith('_identifier'))
    .map((node) => node.text())
  const projectSource = files.readTexts(/^ios\/.*\.swift$/).join('\n')
  for (const declaredName of listTopLevelNames(projectSource)) {
    if (usedNames.includes(declaredName) && !ownNames.includes(declaredName)) {
      yield `${name}: uses ${declaredName}, whose file is not in the target`
    }
  }
  const entryPointCount = source.match(/^@main$/gm)?.length ?? 0
  if (entryPointCount !== 1) {
    yield `${name}: expected 1 @main type, got ${entryPointCount}`
  }
}

function* checkEmbedding(app: XcodeTarget, target: XcodeTarget): Problems {
  if (!app.dependencyNames.includes(target.name)) {
    yield `${target.name}: not a dependency of ${app.name}`
  }
  if (!app.embeddedPaths.includes(target.productPath)) {
    yield `${target.name}: not embedded in ${app.name}`
  }
  const prefix = `${app.settings.PRODUCT_BUNDLE_IDENTIFIER}.`
  if (!target.settings.PRODUCT_BUNDLE_IDENTIFIER?.startsWith(prefix)) {
    yield `${target.name}: PRODUCT_BUNDLE_IDENTIFIER must start with ${prefix}`
  }
}

function* checkReferencedFiles(files: ProjectFiles): Problems {
  const localPods = /pod '(\w+)', :path => '([^']+)'/g
  for (const match of files.readText('ios/Podfile').matchAll(localPods)) {
    const podspecPath = `${match[2]}/${match[1]}.podspec`
    if (!files.hasPath(`ios/${podspecPath}`)) {
      yield `ios/Podfile: ${podspecPath} does not exist`
    }
  }
  for (const filePath of files.listFiles(/^ios\/.*\.(h|mm)$/)) {
    // Xcode generates Belter-Swift.h.
    const localImports = /#import "(?!Belter-Swift)([^"]+)"/g
    yield* checkRelativePaths(files, filePath, localImports)
  }
  for (const filePath of files.listFiles(/\.xcassets\/.*Contents\.json$/)) {
    yield* checkRelativePaths(files, filePath, /"filename" ?: "([^"]+)"/g)
  }
}

export function* checkXcodeProject(files: ProjectFiles): Problems {
  const undefinedIds = findUndefinedObjectIds(files)
  if (undefinedIds.length > 0) {
    yield `${PROJECT_PATH}: undefined objects ${undefinedIds.join(', ')}`
    return
  }

  const targets = readXcodeProject(files)
  const [app] = targets
  const { version } = JSON.parse(files.readText('package.json'))
  for (const target of targets) {
    yield* checkTargetFiles(files, target)
    yield* checkPropertyLists(files, target, app)
    if (target.name !== app.name) yield* checkEmbedding(app, target)
    if (target.settings.MARKETING_VERSION !== version) {
      yield `${target.name}: MARKETING_VERSION must be ${version}, as in package.json`
    }
  }

  const builtPaths = targets.flatMap((target) => [
    ...target.sourcePaths,
    ...target.resourcePaths,
  ])
  const buildInputs = /^ios\/.*\.(mm|storyboard|swift|xcprivacy)$/
  for (const filePath of files.listFiles(buildInputs)) {
    if (!builtPaths.includes(filePath)) yield `${filePath}: not in any target`
  }
  yield* checkReferencedFiles(files)
}
