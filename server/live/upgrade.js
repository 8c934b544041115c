import { ServerResponse } from 'node:http'

// Once anything listens for upgrades, Node hands it all of them, and some HTTP clients ask for h2c on every
// request. Such a request is read again without that wish.
function declineUpgrade (server, { method, url, httpVersion, rawHeaders }, socket, head) {
  const lines = [`${method} ${url} HTTP/${httpVersion}`]
  for (let i = 0; i < rawHeaders.length; i += 2) {
    if (rawHeaders[i].toLowerCase() !== 'upgrade') lines.push(`${rawHeaders[i]}: ${rawHeaders[i + 1]}`)
  }
  socket.unshift(Buffer.concat([Buffer.from(`${lines.join('\r\n')}\r\n\r\n`, 'latin1'), head]))
  server.emit('connection', socket)
}

/**
 * Sends WebSocket requests for `path` through Fastify's router, so that they get its client address and its
 * refusals. Returns `takeSocket(request, reply)`, which gives the route `{ socket, head }`, or null for plain HTTP.
 */
export function routeUpgrades (app, path) {
  const upgrades = new WeakMap()

  app.server.on('upgrade', (raw, socket, head) => {
    const isOurs = raw.method === 'GET' && raw.url.split('?')[0] === path && /^websocket$/i.test(raw.headers.upgrade)
    if (!isOurs) return declineUpgrade(app.server, raw, socket, head)
    socket.on('error', () => socket.destroy())
    // A request pipelined behind one that is still being answered.
    if (socket._httpMessage) return socket.destroy()
    const response = new ServerResponse(raw)
    response.shouldKeepAlive = false
    response.assignSocket(socket)
    response.on('finish', () => socket.destroySoon())
    upgrades.set(raw, { socket, head })
    app.routing(raw, response)
  })

  return function takeSocket (request, reply) {
    const upgrade = upgrades.get(request.raw)
    if (!upgrade) return null
    reply.hijack()
    reply.raw.detachSocket(upgrade.socket)
    return upgrade
  }
}
