import { spawnSync } from 'node:child_process'

/** A command of the harness or the host, followed by its arguments. */
export type Command = [name: string, ...values: (string | number)[]]

export const formatCommands = (commands: Command[]) =>
  commands
    .map(
      (command) =>
        command.map((value) => JSON.stringify(value)).join(' ') + '\n'
    )
    .join('')

export function runProgram(
  command: string,
  commandArguments: string[],
  input = ''
) {
  const { status, signal, stdout, stderr, error } = spawnSync(
    command,
    commandArguments,
    {
      input,
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  )
  const isExpectedKill = signal === 'SIGKILL' && input.includes('kill-process')
  if (status === 0 || isExpectedKill) return stdout
  throw new Error(
    `${command} ended with ${error ?? signal ?? status}\n${stdout?.slice(-8000)}${stderr}`
  )
}
