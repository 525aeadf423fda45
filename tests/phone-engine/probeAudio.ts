// Imports files on the simulated phone, and prints one JSON line for each.
import { resolvePathArgument } from '../../dev/offline/pathArguments'
import { buildPhoneHost, startPhoneHost } from './startPhoneHost'

async function probeFiles(paths: string[]) {
  if (paths.length === 0)
    throw new Error('usage: npm run probe-audio -- FILE...')
  buildPhoneHost()
  const phone = await startPhoneHost()
  try {
    const { services, createFeatures } = await phone.launchApp()
    const { library, songImport } = (await createFeatures()).music
    const reportedIds = new Set<string>()
    for (const path of paths) {
      await songImport.dismissFailures()
      phone.platformState.pickedPaths = [path]
      await songImport.importSongs()
      const [failure] = (await songImport.store.getState()).failures
      const { songs } = await library.store.getState()
      const song = songs.find(({ id }) => !reportedIds.has(id))
      const status = song ? 'ok' : (failure?.cause ?? 'unreadable')
      const { title = null, artist = null, durationMs = null } = song ?? {}
      const formatName = failure?.formatName
      console.log(
        JSON.stringify({ status, title, artist, durationMs, formatName })
      )
      if (!song) continue
      reportedIds.add(song.id)
      await services.fileSystem.deleteFile(song.filePath)
    }
  } finally {
    await phone.stop()
  }
}

await probeFiles(process.argv.slice(2).map(resolvePathArgument)).catch(
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  }
)
