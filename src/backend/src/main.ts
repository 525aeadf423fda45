import closeWithGrace from 'close-with-grace'
import { readConfig } from './config'
import { describeError } from './errors'
import { startServer } from './startServer'

/** npm forwards these, so one that is sent to the process group arrives twice. */
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM'] as const

try {
  const server = await startServer(readConfig(process.env))
  // close-with-grace would exit at once on the second signal.
  const shutdown = closeWithGrace(
    { skip: [...FORWARDED_SIGNALS] },
    async ({ err }) => {
      if (err) console.error(err)
      await server.close()
    }
  )
  void new Promise((resolve) => {
    for (const signal of FORWARDED_SIGNALS) process.on(signal, resolve)
  }).then(() => shutdown.close())
} catch (error) {
  console.error(describeError(error))
  process.exitCode = 1
}
