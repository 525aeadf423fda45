import { existsSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { basename, join } from 'node:path'
import { pathToFileURL } from 'node:url'

export const BUILT_IN_MIC_ID = 7

/** The native half of react-native-fs. */
function createFileModule(storageDirectory: string) {
  async function stat(path: string) {
    const { size, mtimeMs } = await fs.stat(path)
    return { name: basename(path), path, size, mtime: mtimeMs / 1000 }
  }

  return {
    RNFSDocumentDirectoryPath: storageDirectory,
    stat,
    exists: existsSync,
    mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
    readDir: async (path: string) =>
      Promise.all(
        (await fs.readdir(path)).map((name) => stat(join(path, name)))
      ),
    moveFile: (sourcePath: string, destinationPath: string) =>
      fs.rename(sourcePath, destinationPath),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    readFile: (path: string) => fs.readFile(path, 'base64'),
    appendFile: (path: string, base64: string) =>
      fs.appendFile(path, base64, 'base64'),
    async getFSInfo() {
      const { bavail, bsize } = await fs.statfs(storageDirectory)
      return { freeSpace: bavail * bsize }
    },
  }
}

/** Stand-ins for the native modules that are not written in C++, keyed by their registered names. */
export function createNativeModules(storageDirectory: string) {
  const platformState = {
    audioSession: 'inactive' as 'inactive' | 'playback' | 'mic',
    hardwareSampleRate: 48_000,
    /** Absolute paths, which the file picker returns. */
    pickedPaths: [] as string[],
  }

  const nativeModules = {
    PlatformConstants: {},
    RNShare: { getConstants: () => ({}) },
    RNFSManager: createFileModule(storageDirectory),
    RNDocumentPicker: {
      pick: () =>
        Promise.all(
          platformState.pickedPaths.map(async (path) => ({
            uri: path,
            name: basename(path),
            size: (await fs.stat(path)).size,
          }))
        ),
      async keepLocalCopy({ files: [{ uri }] }: { files: { uri: string }[] }) {
        const copyPath = join(
          await fs.mkdtemp(join(storageDirectory, 'cache-')),
          'copy'
        )
        await fs.copyFile(uri, copyPath)
        return [{ status: 'success', localUri: pathToFileURL(copyPath).href }]
      },
    },
    AudioAPIModule: {
      install() {},
      disableSessionManagement() {},
      showNotification: () => ({ success: true }),
      hideNotification: () => ({ success: true }),
      getDevicesInfo: () => ({
        availableInputs: [
          { id: '3', category: 'Bluetooth SCO' },
          { id: String(BUILT_IN_MIC_ID), category: 'Built-in Mic' },
        ],
      }),
    },
    BelterAudioSession: {
      activate(isMicNeeded: boolean) {
        platformState.audioSession = isMicNeeded ? 'mic' : 'playback'
        return platformState.hardwareSampleRate
      },
      deactivate() {
        platformState.audioSession = 'inactive'
      },
    },
  }

  return { nativeModules, platformState }
}
