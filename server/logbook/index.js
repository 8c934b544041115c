import { serveExports } from './exports.js'
import { serveImport } from './import.js'

/** Trips to and from files. */
export async function logbook (app) {
  serveExports(app)
  serveImport(app)
}
