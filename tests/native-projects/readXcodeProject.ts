import path from 'node:path'
import { parse as parseProject } from '@bacons/xcode/json'
import type { ProjectFiles } from './projectFiles'

export const PROJECT_PATH = 'ios/Belter.xcodeproj/project.pbxproj'

/** The union of the fields that the checks read from any kind of project object. */
interface ProjectObject {
  isa: string
  name: string
  path?: string
  mainGroup: string
  targets: string[]
  children?: string[]
  buildConfigurationList: string
  buildConfigurations: string[]
  buildSettings: Record<string, string | undefined>
  buildPhases: string[]
  dependencies: string[]
  target: string
  productReference: string
  files: string[]
  fileRef: string
}

export function readXcodeProject(files: ProjectFiles) {
  const { objects, rootObject } = parseProject(
    files.readText(PROJECT_PATH)
  ) as unknown as { objects: Record<string, ProjectObject>; rootObject: string }
  const project = objects[rootObject]

  const pathsById = new Map<string, string>()
  function visitGroup(id: string, parentPath: string) {
    const objectPath = path.join(parentPath, objects[id].path ?? '')
    pathsById.set(id, objectPath)
    objects[id].children?.forEach((child) => visitGroup(child, objectPath))
  }
  visitGroup(project.mainGroup, 'ios')
  const getPath = (id: string) => pathsById.get(id) ?? `ungrouped object ${id}`

  const listConfigurations = (owner: ProjectObject) =>
    objects[owner.buildConfigurationList].buildConfigurations.map(
      (id) => objects[id]
    )

  // One entry per target and build configuration.
  return project.targets.flatMap((targetId) => {
    const target = objects[targetId]
    const listPhasePaths = (isa: string) =>
      target.buildPhases
        .filter((id) => objects[id].isa === isa)
        .flatMap((id) => objects[id].files)
        .map((id) => getPath(objects[id].fileRef))

    return listConfigurations(target).map((configuration) => ({
      name: target.name,
      settings: {
        ...listConfigurations(project).find(
          ({ name }) => name === configuration.name
        )?.buildSettings,
        ...configuration.buildSettings,
      },
      productPath: getPath(target.productReference),
      sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
      embeddedPaths: listPhasePaths('PBXCopyFilesBuildPhase'),
      dependencyNames: target.dependencies.map(
        (id) => objects[objects[id].target].name
      ),
    }))
  })
}

export type XcodeTarget = ReturnType<typeof readXcodeProject>[number]

/** Omits the `#if !FLAG` blocks whose flag the target defines. */
export function readSwiftSource(files: ProjectFiles, target: XcodeTarget) {
  const flags = target.settings.SWIFT_ACTIVE_COMPILATION_CONDITIONS?.split(' ')
  return target.sourcePaths
    .filter((sourcePath) => sourcePath.endsWith('.swift'))
    .map(files.readText)
    .join('\n')
    .replace(/#if !(\w+)[^#]*#endif/g, (block, flag) =>
      flags?.includes(flag) ? '' : block
    )
}
