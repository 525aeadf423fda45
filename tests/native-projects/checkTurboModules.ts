import { listDescendants, parseSwift } from './checkSwiftSources'
import { findCaptures, type Problems, type ProjectFiles } from './projectFiles'
import type { GeneratedModule } from './runCodegen'

const SWIFT_TYPES: Record<string, string> = {
  BOOL: 'Bool',
  double: 'Double',
  'NSArray *': '[String]',
  'NSString *': 'String',
  RCTPromiseResolveBlock: '@escaping Resolve',
  RCTPromiseRejectBlock: '@escaping Reject',
}

const removeWhitespace = (text: string) => text.replace(/\s+/g, '')
const capitalize = (word: string) => word[0].toUpperCase() + word.slice(1)

function describeModule({
  name,
  cppClass,
  javaClass,
  objectiveCProtocol,
}: GeneratedModule) {
  return {
    name,
    registeredName: findCaptures(cppClass, /kModuleName = "(\w+)"/g)[0],
    methodNames: findCaptures(cppClass, /methodMap_\["(\w+)"/g),
    eventNames: findCaptures(cppClass, /eventEmitterMap_\["(\w+)"/g),
    javaMethods: [...javaClass.matchAll(/abstract .*?(\w+)\((.*)\);/g)].map(
      (match) => ({ methodName: match[1], parameters: match[2] })
    ),
    objectiveCMethods: findCaptures(objectiveCProtocol, /^(- [^;]+);/gm),
  }
}

type ModuleDescription = ReturnType<typeof describeModule>

/** Compares without whitespace, and ignores the comments of `source`. */
function* requireCode(
  label: string,
  source: string,
  fragments: string[]
): Problems {
  const code = removeWhitespace(
    source.replace(/\/\*[^]*?\*\/|(^|\s)\/\/.*/g, '')
  )
  for (const fragment of fragments) {
    if (!code.includes(removeWhitespace(fragment))) {
      yield `${label} lacks ${fragment.replace(/\s+/g, ' ')}`
    }
  }
}

const findSource = (files: ProjectFiles, pattern: RegExp, marker: string) =>
  files.readTexts(pattern).find((text) => text.includes(marker)) ?? ''

/** Returns each method that Objective-C can call, as `func name(label: Type, …)`. */
function listSwiftSignatures(source: string): string {
  return listDescendants(parseSwift(source))
    .filter((node) => node.kind() === 'function_declaration')
    .map((node) => node.text().split('{')[0])
    .filter((signature) => !signature.includes('private '))
    .map((signature) => signature.replace(/\b_ \w+:/, '_:'))
    .join('\n')
}

function* checkKotlin(files: ProjectFiles, spec: ModuleDescription): Problems {
  const source = findSource(files, /\.kt$/, `${spec.name}Spec(`)
  const overrides = spec.javaMethods.map(({ methodName, parameters }) => {
    const kotlinParameters = parameters.replace(
      /(\w+) (\w+)/g,
      (_, type, name) => `${name}: ${capitalize(type)}`
    )
    return `override fun ${methodName}(${kotlinParameters})`
  })
  yield* requireCode(`${spec.name}: Kotlin`, source, [
    ...overrides,
    ...spec.eventNames.map((eventName) => `emit${capitalize(eventName)}(`),
  ])
  const [className] = findCaptures(source, /^class (\w+)/gm)
  yield* requireCode(
    `${spec.name}: the ReactPackage`,
    findSource(files, /\.kt$/, ': BaseReactPackage()'),
    [`${spec.name}Spec.NAME to ::${className}`]
  )
}

function* checkIos(files: ProjectFiles, spec: ModuleDescription): Problems {
  const methods = spec.objectiveCMethods.map((declaration) => {
    const [methodName] = findCaptures(declaration, /^- \(.+?\)(\w+)/g)
    const parameters = [...declaration.matchAll(/(\w+):\((.+?)\)(\w+)/g)]
    const message = parameters.map(([, label, , name]) => `${label}:${name}`)
    const swiftParameters = parameters.map(
      ([, label, type], index) =>
        `${index === 0 ? '_' : label}: ${SWIFT_TYPES[type] ?? type}`
    )
    return {
      declaration,
      forwardingCall: `[_module ${message.join(' ') || methodName}]`,
      swiftSignature: `func ${methodName}(${swiftParameters.join(', ')})`,
    }
  })

  const adapter = findSource(files, /^ios\/.*\.mm$/, `${spec.name}SpecBase`)
  yield* requireCode(`${spec.name}: Objective-C++`, adapter, [
    `RCT_EXPORT_MODULE(${spec.registeredName})`,
    `BELTER_TURBO_MODULE(${spec.name}Spec)`,
    ...methods.flatMap((method) => [method.declaration, method.forwardingCall]),
    ...spec.eventNames.flatMap((eventName) => [
      `_module.${eventName} =`,
      `emit${capitalize(eventName)}`,
    ]),
  ])

  const [className] = findCaptures(adapter, /(\w+) \*_module;/g)
  const source = findSource(files, /\.swift$/, `class ${className}:`)
  yield* requireCode(`${spec.name}: Swift`, source, [
    `@objcMembers final class ${className}: NSObject`,
    ...spec.eventNames.map((eventName) => `var ${eventName}:`),
  ])
  yield* requireCode(
    `${spec.name}: Swift`,
    listSwiftSignatures(source),
    methods.map((method) => method.swiftSignature)
  )
  // A module may pass its event callback to another type.
  yield* requireCode(
    `${spec.name}: Swift`,
    files.readTexts(/\.swift$/).join('\n'),
    spec.eventNames.map((eventName) => `${eventName}?(`)
  )
}

/** Compares each implementation with the interfaces that codegen derives from its spec. */
export function* checkTurboModules(
  files: ProjectFiles,
  generatedModules: GeneratedModule[]
): Problems {
  for (const spec of generatedModules.map(describeModule)) {
    // A C++ module serves both platforms.
    if (spec.registeredName.endsWith('Cxx')) {
      yield* requireCode(
        `${spec.name}: C++`,
        findSource(files, /^cpp\/.*\.h$/, `${spec.name}CxxSpec<`),
        spec.methodNames.map((methodName) => `${methodName}(`)
      )
      yield* requireCode(
        `${spec.name}: C++`,
        files.readTexts(/^cpp\/.*\.(cpp|h)$/).join('\n'),
        spec.eventNames.map((eventName) => `emit${capitalize(eventName)}`)
      )
    } else {
      yield* checkKotlin(files, spec)
      yield* checkIos(files, spec)
    }
  }
}
