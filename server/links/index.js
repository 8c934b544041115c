import fastifyPlugin from 'fastify-plugin'

import { feedOf } from './feed.js'
import { holderRoutes } from './holderRoutes.js'
import { ownerRoutes } from './ownerRoutes.js'
import { findLink, hasExpired } from './queries.js'
import { createViews } from './view.js'

export const links = fastifyPlugin(async app => {
  const viewOf = await createViews(app)
  ownerRoutes(app)
  holderRoutes(app, viewOf)

  app.decorate('links', {
    /** For `/live`: `{ boatId, expiresAt, status(), show(message) }`, or null for a link that is dead. */
    async openView (token) {
      const link = await findLink(app.db, token)
      if (!link || hasExpired(link, app.clock.now())) return null
      return { boatId: link.boatId, expiresAt: link.expiresAt, ...await feedOf(viewOf(link)) }
    }
  })
})
