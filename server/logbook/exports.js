import { Readable } from 'node:stream'

import { EXPORT_FORMATS } from '../../lib/track/fileFormats.js'
import { TEXT } from '../http/schemas.js'

const RENDER_PAGE = new URL('./renderPage.js', import.meta.url)

export function serveExports (app) {
  // One page is made while the client takes the one before, and no more, so memory does not grow with the trip.
  async function * fileOf (format, trip, boat) {
    const { head, tail } = EXPORT_FORMATS[format]
    yield head(trip, boat.name)
    const render = from => app.workers.run(RENDER_PAGE, { format, tripId: trip.id, from })
    for (let page = await render(null); page;) {
      const next = render(page.lastPointAt + 1)
      // The client may leave before it is awaited.
      next.catch(() => {})
      yield page.bytes
      page = await next
    }
    yield tail
  }

  for (const [format, { mimeType }] of Object.entries(EXPORT_FORMATS)) {
    app.get(`/trips/:id/export.${format}`, {
      config: { access: 'tripMember' },
      schema: { summary: `A trip as ${format.toUpperCase()}`, response: { 200: { content: { [mimeType]: { schema: TEXT } } } } }
    }, ({ trip, boat }, reply) => reply
      .type(`${mimeType}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="trip-${trip.startAt.slice(0, 10)}.${format}"`)
      .send(Readable.from(fileOf(format, trip, boat), { objectMode: false })))
  }
}
