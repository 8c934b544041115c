// A worker task: turning many points into text would hold up live positions on the main thread.
import { EXPORT_FORMATS } from '../../lib/track/fileFormats.js'
import { readPoints } from '../points/read.js'

/** The next few thousand points from time `from` as `{ bytes, lastPointAt }`, or null after the last. */
export default async function renderPage ({ format, tripId, from }, { db }) {
  const { value: points } = await readPoints(db, tripId, { from }).next()
  return points ? { bytes: Buffer.from(EXPORT_FORMATS[format].rows(points)), lastPointAt: points.at(-1).t } : null
}
