// TcpSocketModule.java and TcpSockets.m. The only host on the boat's Wi-Fi is `phone.gateway`.
export function tcpSocket (phone, app) {
  const { gateway, radio, build, clock } = phone
  const clients = new Map()
  app.onExit.push(() => {
    radio.isBoundToWifi = false
    clients.forEach(client => gateway.clients.delete(client))
  })

  function connect (id, host, port, options) {
    const fail = error => app.emit('error', { id, error })
    const asksForWifi = phone.isAndroid && options.interface === 'wifi'
    if (asksForWifi && gateway.network !== 'wifi') return fail('Interface wifi unreachable')
    if (asksForWifi && build.bindsProcessToWifi) radio.isBoundToWifi = true

    const client = {
      receive: text => app.emit('data', { id, data: Buffer.from(text, 'latin1').toString('base64') }),
      end: () => app.emit('end', { id })
    }
    clients.set(id, client)
    // Android's default network is the mobile one, since the boat's Wi-Fi has no internet.
    const isRouted = gateway.network === 'hotspot' || (gateway.network === 'wifi' && (asksForWifi || !phone.isAndroid))
    if (!isRouted || host !== gateway.address.gatewayHost || port !== gateway.address.gatewayPort) {
      if (options.connectTimeout) clock.after(options.connectTimeout, () => fail('Timed out'))
      return
    }
    gateway.clients.add(client)
    app.emit('connect', { id, connection: {} })
  }

  function end (id) {
    if (phone.isAndroid && !clients.has(id) && !build.endsUnknownSockets) return phone.crash(`No socket with id ${id}`)
    gateway.clients.delete(clients.get(id))
    clients.delete(id)
    app.emit('close', { id })
  }

  return { TcpSockets: { connect, end, destroy: end } }
}
