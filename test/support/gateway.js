// Also loaded by Playwright, so no import.meta or top-level await here.
import { once } from 'node:events'
import { createServer } from 'node:net'

/** An NMEA gateway on a free loopback port. `address` is as a boat has it, and `hostPort` as an option takes it. */
export async function startGateway () {
  const sockets = new Set()
  const server = createServer(socket => {
    sockets.add(socket.setNoDelay())
    socket.on('error', () => {}).on('close', () => sockets.delete(socket)).resume()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()

  function drop () {
    sockets.forEach(socket => socket.destroy())
    sockets.clear()
  }

  return {
    port,
    address: { gatewayHost: '127.0.0.1', gatewayPort: port },
    hostPort: `127.0.0.1:${port}`,
    /** Resolves once somebody listens. */
    connected: async () => { if (sockets.size === 0) await once(server, 'connection') },
    send: text => sockets.forEach(socket => socket.write(text)),
    drop,
    close () {
      drop()
      return new Promise(resolve => server.close(resolve))
    }
  }
}
