import { CLOSE } from '../../lib/live.js'

const SHARED_EVENTS = [
  'points', 'position', 'tripChanged', 'tripDeleted', 'boatChanged', 'boatDeleted', 'sessionEnded',
  'access', 'alert', 'alertChoices'
]

/** Makes `app.events` common to all the processes on one PostgreSQL. */
export async function shareEvents (app, sockets) {
  const { config: { databaseUrl }, events, log } = app
  const fromOthers = new WeakSet()
  const { openBridge } = await import('./bridge.js')

  const bridge = await openBridge({
    databaseUrl,
    log,
    onEvent (name, payload) {
      fromOthers.add(payload)
      events.emit(name, payload)
    },
    // A process that can't hear revocations serves no viewers. They come back, are checked afresh and fill the gap.
    onState (isUp) {
      events.emit('resync')
      if (isUp) sockets.resume()
      else sockets.suspend(CLOSE.tryLater, 'The server lost its database.')
    }
  })

  for (const name of SHARED_EVENTS) events.on(name, payload => fromOthers.has(payload) || bridge.send(name, payload))
  app.addHook('onClose', bridge.close)
}
