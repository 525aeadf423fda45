import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

/** Runs `npm run start:backend` on a free port, with only `environment`. */
export function spawnBackend(environment: NodeJS.ProcessEnv) {
  // pg completes a URL without credentials from these variables.
  const { PATH, USER, HOME, PGUSER, PGPASSWORD } = process.env
  const child = spawn(
    'npm',
    ['run', '--silent', '--no-update-notifier', 'start:backend'],
    {
      cwd: fileURLToPath(new URL('../../..', import.meta.url)),
      env: { PATH, USER, HOME, PGUSER, PGPASSWORD, PORT: '0', ...environment },
    }
  )
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk))
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }))

  return {
    waitForExit: () => exit,
    async waitForUrl(): Promise<string> {
      while (child.exitCode === null && child.signalCode === null) {
        const url = /listening at (http:[^"]+)"/.exec(output)?.[1]
        if (url) return url
        await Promise.race([once(child.stdout, 'data'), exit])
      }
      throw new Error(`backend exited before it listened: ${output}`)
    },
    /** Sends SIGTERM to npm and waits for the exit. */
    terminate() {
      child.kill()
      return exit
    },
  }
}
