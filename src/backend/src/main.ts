import closeWithGrace from 'close-with-grace'
import { readConfig } from './config'
import { describeError } from './errors'
import { startServer } from './startServer'

try {
  const server = await startServer(readConfig(process.env))
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err)
    await server.close()
  })
} catch (error) {
  console.error(describeError(error))
  process.exitCode = 1
}
