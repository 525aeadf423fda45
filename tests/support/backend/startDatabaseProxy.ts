import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import pg from 'pg'

/**
 * - `disconnected`: open and new connections are closed.
 * - `disconnect-on-response`: PostgreSQL executes the query, and the connection is then closed.
 * - `discard-responses`: PostgreSQL executes the query, and the connection stays open and silent.
 */
export type ProxyMode =
  'connected' | 'disconnected' | 'disconnect-on-response' | 'discard-responses'

/** A TCP proxy on loopback that injects faults between a client and `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl)
  const clientSockets = new Set<Socket>()
  let mode: ProxyMode = 'connected'

  const server = createServer((clientSocket) => {
    if (mode === 'disconnected') return void clientSocket.destroy()
    const databaseSocket = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host)
    function closeSockets() {
      clientSockets.delete(clientSocket)
      clientSocket.destroy()
      databaseSocket.destroy()
    }

    clientSockets.add(clientSocket)
    for (const socket of [clientSocket, databaseSocket]) {
      socket.on('error', closeSockets).on('close', closeSockets)
    }
    clientSocket.pipe(databaseSocket)
    databaseSocket.on('data', (chunk) => {
      if (mode === 'connected') clientSocket.write(chunk)
      if (mode === 'disconnect-on-response') closeSockets()
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  url.searchParams.delete('host')

  function setMode(nextMode: ProxyMode) {
    mode = nextMode
    if (mode === 'disconnected') {
      for (const socket of clientSockets) socket.destroy()
    }
  }

  return {
    url: url.href,
    setMode,
    async close() {
      setMode('disconnected')
      await once(server.close(), 'close')
    },
  }
}
