import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { globSync } from 'tinyglobby'
import { describe, expect, test } from 'vitest'
import { checkAndroidProject } from './checkAndroidProject'
import { checkSwiftSources } from './checkSwiftSources'
import { checkTurboModules } from './checkTurboModules'
import { checkXcodeProject } from './checkXcodeProject'
import {
  loadProjectFiles,
  MOBILE_DIRECTORY,
  resolvePackagePath,
  type Problems,
  type ProjectFiles,
} from './projectFiles'
import { runCodegen } from './runCodegen'

/** A fault in the file whose path ends with `fileName`: a replacement, or null to delete the file. */
type Mutation = [
  expectedProblem: string,
  fileName: string,
  edit: [search: string | RegExp, replacement: string] | null,
]

const files = loadProjectFiles()

function testCheck(
  check: (files: ProjectFiles) => Problems,
  mutations: Mutation[]
) {
  test('has no problem', () => {
    expect([...new Set(check(files))]).toEqual([])
  })

  test.each(mutations)('detects: %s', (expectedProblem, fileName, edit) => {
    const [filePath] = files.listFiles(new RegExp(`/${fileName}$`))
    const text = edit && files.readText(filePath).replace(...edit)
    const problems = [...check(loadProjectFiles({ [filePath]: text }))]
    expect(problems.join('\n')).toContain(expectedProblem)
  })
}

describe('Swift', () => {
  // prettier-ignore
  testCheck(checkSwiftSources, [
    ['syntax error', 'Promise.swift', ['operation()', 'operation(']],
    ['syntax error', 'MicView.swift', [/}\n$/, '']],
    ['force unwrap', 'LiveLease.swift', ['defaults?.set', 'defaults!.set']],
    ['force cast', 'Promise.swift', ['as? ', 'as! ']],
    ['force try', 'WatchLink.swift', ['try?', 'try!']],
  ])
})

describe('TurboModules', () => {
  const generatedModules = runCodegen()
  // prettier-ignore
  testCheck((projectFiles) => checkTurboModules(projectFiles, generatedModules), [
    ['Kotlin lacks override fun pause', 'StreamingLibraryModule.kt', ['override fun pause', '// override fun pause']],
    ['Kotlin lacks override fun setGain', 'StreamingLibraryModule.kt', ['gain: Double', 'gain: Float']],
    ['Kotlin lacks emitOnRouteLost', 'AudioSessionModule.kt', ['emitOnRouteLost', 'emitOnRoutingChanged']],
    ['ReactPackage lacks NativeBillingSpec', 'PlatformPackage.kt', [/NativeBillingSpec.NAME.*/, '']],
    ['lacks RCT_EXPORT_MODULE(BelterDevice)', 'BelterDevice.mm', ['MODULE(BelterDevice)', 'MODULE(Device)']],
    ['lacks [_module publishLevel:level]', 'BelterSystemControls.mm', ['[_module publishLevel:level];', '']],
    ['Objective-C++ lacks emitOnEnded', 'BelterStreamingLibrary.mm', ['[weakSelf emitOnEnded];', '']],
    ['Swift lacks func setKeepAwake', 'DeviceModule.swift', ['_ isEnabled', 'isEnabled']],
    ['Swift lacks func getPurchases', 'BillingModule.swift', ['func getPurchases', 'private func getPurchases']],
    ['C++ lacks openMic(', 'AudioEngineModule.h', [/openMic/g, 'open']],
    ['Swift lacks onPurchasesUpdated?(', 'BillingModule.swift', ['onPurchasesUpdated?()', '']],
  ])
})

describe('Xcode project', () => {
  // prettier-ignore
  testCheck(checkXcodeProject, [
    ['MicView.swift does not exist', 'MicView.swift', null],
    ['BelterDevice.mm: not in any target', 'project.pbxproj', [/.*BelterDevice.mm in Sources \*\/,/, '']],
    ['uses LiveLease, whose file is not in the target', 'project.pbxproj', [/.*LiveLease.swift in Sources \*\/,/, '']],
    ['undefined objects', 'project.pbxproj', [/.*isa = PBXBuildFile.*/, '']],
    ['BelterWatch: not embedded', 'project.pbxproj', [/.*in Embed Watch Content \*\/,/, '']],
    ['must start with app.belter.mic.', 'project.pbxproj', ['mic.widgets', 'widgets']],
    ['needs NSMicrophoneUsageDescription', 'Belter/Info.plist', ['NSMicrophone', 'NSMic']],
    ['UIAppFonts lacks Figtree-Bold.ttf', 'Belter/Info.plist', ['Figtree-Bold', 'Figtree-Black']],
    ['no entitlement for the app group', 'AppGroup.entitlements', ['group.app', 'group.com']],
    ['path icon.png does not exist', 'icon.png', null],
    ['../audio/BelterAudio.podspec does not exist', 'Podfile', ['../cpp', '../audio']],
  ])
})

describe('Android project', () => {
  const manifest = 'app/src/main/AndroidManifest.xml'
  // prettier-ignore
  testCheck(checkAndroidProject, [
    ['MicTileService does not exist', 'MicTileService.kt', null],
    ['ForegroundServices does not exist', manifest, ['CentralizedForegroundService', 'ForegroundServices']],
    ['StopMicReceiver is not declared', manifest, [/<receiver[^>]*>/, '']],
    ['permission RECORD_AUDIO is not declared', manifest, [/.*RECORD_AUDIO.*/, '']],
    ['permission FOREGROUND_SERVICE_MICROPHONE', manifest, [/.*SERVICE_MICROPHONE.*/, '']],
    ['wear: resource drawable/ic_mic does not exist', 'ic_mic.xml', null],
    ['resource string/mic_live does not exist', 'common/res/values/strings.xml', ['mic_live', 'live']],
    ['invalid XML', 'activity_mic.xml', ['</LinearLayout>', '']],
    ['bridge.isResumed does not resolve', 'ModuleScope.kt', ['isResumed', 'isVisible']],
    ['path ../../node_modules/react-native does not', 'app/build.gradle', ['../../../../node_modules', '../../node_modules']],
    ['module wear is not included', 'settings.gradle', ['include ":wear"', '']],
  ])
})

test('autolinking finds every native dependency on both platforms', () => {
  const output = execFileSync(
    process.execPath,
    [resolvePackagePath('react-native/cli.js'), 'config'],
    { cwd: MOBILE_DIRECTORY, encoding: 'utf8' }
  )
  const { project, dependencies } = JSON.parse(output)
  expect(project.android).toMatchObject({
    applicationId: 'app.belter.mic',
    mainActivity: '.MainActivity',
  })

  const packageJson = JSON.parse(files.readText('package.json'))
  const nativeNames = Object.keys(packageJson.dependencies).filter((name) => {
    const patterns = ['.', '../..'].map(
      (root) => `${root}/node_modules/${name}/*.podspec`
    )
    return (
      name !== 'react-native' &&
      globSync(patterns, { cwd: MOBILE_DIRECTORY }).length > 0
    )
  })
  expect(Object.keys(dependencies).sort()).toEqual(nativeNames.sort())
  for (const name of nativeNames) {
    const { ios, android } = dependencies[name].platforms
    expect(existsSync(ios?.podspecPath), `${name} on iOS`).toBe(true)
    expect(existsSync(android?.sourceDir), `${name} on Android`).toBe(true)
  }
})
