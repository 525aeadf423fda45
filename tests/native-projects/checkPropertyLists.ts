import path from 'node:path'
import plist from 'plist'
import { findCaptures, type Problems, type ProjectFiles } from './projectFiles'
import { readSwiftSource, type XcodeTarget } from './readXcodeProject'

/** The Info.plist key without which each API fails at run time. */
const REQUIRED_KEYS = {
  'Activity.request': 'NSSupportsLiveActivities',
  'MusicAuthorization.request': 'NSAppleMusicUsageDescription',
  requestRecordPermission: 'NSMicrophoneUsageDescription',
  playAndRecord: 'UIBackgroundModes',
  UIWindowSceneDelegate: 'UIApplicationSceneManifest',
  WidgetBundle: 'NSExtension',
}

/** CocoaPods copies these into the app. */
const POD_FONT_DIRECTORY =
  '../../node_modules/@react-native-vector-icons/lucide/fonts'

type InfoPlist = Record<string, unknown> & {
  UIAppFonts?: string[]
  UILaunchStoryboardName?: string
}

function* checkAppResources(
  files: ProjectFiles,
  app: XcodeTarget,
  info: InfoPlist
): Problems {
  const resourceNames = app.resourcePaths.map((item) => path.basename(item))
  const fontNames = info.UIAppFonts ?? []
  const requiredNames = [
    ...fontNames.filter(
      (fontName) => !files.hasPath(`${POD_FONT_DIRECTORY}/${fontName}`)
    ),
    `${info.UILaunchStoryboardName}.storyboard`,
  ]
  for (const name of requiredNames) {
    if (!resourceNames.includes(name)) {
      yield `${app.name}: Info.plist names ${name}, which is not a resource`
    }
  }
  for (const name of resourceNames.filter((item) => item.endsWith('.ttf'))) {
    if (!fontNames.includes(name)) yield `${app.name}: UIAppFonts lacks ${name}`
  }
}

export function* checkPropertyLists(
  files: ProjectFiles,
  target: XcodeTarget,
  app: XcodeTarget
): Problems {
  function readPlist(settingName: string): InfoPlist {
    const text = files.readText(`ios/${target.settings[settingName]}`)
    return text ? (plist.parse(text) as InfoPlist) : {}
  }
  const info = readPlist('INFOPLIST_FILE')
  const source = readSwiftSource(files, target)

  for (const [api, key] of Object.entries(REQUIRED_KEYS)) {
    if (source.includes(api) && !info[key]) {
      yield `${target.name}: ${api} needs ${key} in Info.plist`
    }
  }

  const entitledGroups = readPlist('CODE_SIGN_ENTITLEMENTS')[
    'com.apple.security.application-groups'
  ] as string[] | undefined
  for (const group of findCaptures(source, /suiteName: "([^"]+)"/g)) {
    if (!entitledGroups?.includes(group)) {
      yield `${target.name}: no entitlement for the app group ${group}`
    }
  }

  const classReferences = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g
  for (const className of findCaptures(JSON.stringify(info), classReferences)) {
    if (!source.includes(`class ${className}:`)) {
      yield `${target.name}: Info.plist names the undefined class ${className}`
    }
  }

  const appId = app.settings.PRODUCT_BUNDLE_IDENTIFIER
  const isWatchApp = target.settings.SDKROOT === 'watchos'
  if (isWatchApp && info.WKCompanionAppBundleIdentifier !== appId) {
    yield `${target.name}: WKCompanionAppBundleIdentifier must be ${appId}`
  }
  if (target.name === app.name) yield* checkAppResources(files, target, info)
}
