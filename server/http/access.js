import { invalid } from './errors.js'

/**
 * Every route names who may call it, as `config: { access: RULE }`, and one hook enforces that before the body is
 * read. A rule is `request => {}`: it throws or rejects to refuse, and leaves what it found on the request.
 * `app.access.routes` lists every route as `{ method, url, access, schema }`.
 */
export function guardRoutes (app) {
  const rules = new Map([['anyone', () => {}]])
  const routes = []
  app.decorate('access', { routes, define: (name, rule) => rules.set(name, rule) })

  app.addHook('onRoute', route => {
    const { method, url, schema, config: { access } = {} } = route
    const rule = rules.get(access)
    if (!rule) throw new Error(`${method} ${url} needs config.access, one of: ${[...rules.keys()].join(', ')}.`)
    for (const verb of [method].flat()) routes.push({ method: verb, url, access, schema })

    // A rule that can answer from memory returns no promise, which keeps uploads cheap.
    function enforceAccess (request, reply, done) {
      if (request.url.includes('%00')) return done(invalid('An address cannot hold a NUL character.'))
      const checking = rule(request, reply)
      if (checking?.then) checking.then(() => done(), done)
      else done()
    }
    route.onRequest = [route.onRequest ?? [], enforceAccess].flat()
  })
}
