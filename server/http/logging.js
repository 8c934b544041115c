// Addresses hold tokens and positions, and database errors quote rows. So a request is logged by its route's
// pattern, and an error by its message, code and stack alone.

const serializers = {
  req: request => ({ method: request.method, route: request.routeOptions?.url }),
  res: reply => ({ status: reply.statusCode }),
  err: error => ({ code: error?.code, message: error?.message, stack: error?.stack })
}

export function loggerOptions ({ logLevel, logStream = process.stderr }) {
  return { level: logLevel, serializers, stream: logStream, base: { pid: process.pid } }
}

/** Changes and refusals are logged at `info`. Reads, and routes with `config.isFrequent`, only at `debug`. */
export function logRequests (app) {
  const logsAll = app.log.isLevelEnabled('debug')
  app.addHook('onSend', (request, reply, payload, done) => {
    const { method } = request
    const status = reply.statusCode
    const isRoutine = status < 400 && (method === 'GET' || method === 'HEAD' || request.routeOptions.config.isFrequent)
    if (logsAll || !isRoutine) {
      const line = { method, route: request.routeOptions.url, status, address: request.ip, userId: request.session?.userId }
      app.log[isRoutine ? 'debug' : 'info'](line, 'Request')
    }
    done()
  })
}
