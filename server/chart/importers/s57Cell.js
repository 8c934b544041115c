import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, relative, resolve } from 'node:path'

import { Refusal } from '../../imports/refusal.js'

const require = createRequire(import.meta.url)

// GDAL takes a cell that ends early for a smaller one. Each record starts with its length, or with 0 if it is huge.
function refuseIfCutShort (path) {
  const bytes = readFileSync(path)
  let position = 0
  while (position < bytes.length) {
    const length = Number(bytes.toString('latin1', position, position + 5))
    if (length === 0 && position + 5 < bytes.length) return
    position += length || NaN
  }
  if (position !== bytes.length) throw new Refusal('It is damaged or cut short.')
}

/** Resolves to `features(objectClass)`, a promise of GeoJSON features. GDAL applies the updates that lie beside the cell. */
export async function openCell (path) {
  refuseIfCutShort(path)
  const faults = []
  const gdal = await require('gdal3.js/node')({
    // It reads its own files only by a relative path.
    path: relative(process.cwd(), dirname(require.resolve('gdal3.js/dist/package/gdal3.node.js'))),
    errorHandler: message => message.startsWith('ERROR') && faults.push(message)
  })
  const refuse = errors => { throw new Refusal(`It cannot be read as S-57 (${[errors].flat()[0]?.message ?? faults[0]}).`.replace(/\s+/g, ' ')) }
  const options = ['SPLIT_MULTIPOINT=ON', `UPDATES=${path.endsWith('.000') ? 'APPLY' : 'NO'}`]
  const { datasets: [cell] } = await gdal.open(resolve(path), options).catch(refuse)

  return async function features (objectClass) {
    if (!cell.info.layers.some(({ name }) => name === objectClass)) return []
    const output = await gdal.ogr2ogr(cell, ['-f', 'GeoJSON', objectClass], objectClass).catch(refuse)
    if (faults.length > 0) refuse()
    return JSON.parse(Buffer.from(await gdal.getFileBytes(output))).features
  }
}
