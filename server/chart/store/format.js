// How an import is stored: one SQLite file, which is never changed once it has its name. See README.md.
import { join } from 'node:path'
import { deflateSync, inflateSync } from 'node:zlib'

export const FORMAT_VERSION = 1
export const SUFFIX = '.sqlite'
export const STEPS_PER_DEG = 1e7
/** Cells along the side of a block of a depth grid. */
export const BLOCK_SIZE = 128

export const SCHEMA = `
  create table about (json text not null);
  create table shapes (id integer primary key, layer text not null, type text not null, properties text not null, parts blob not null);
  create virtual table boxes using rtree (id, west, east, south, north, min_zoom, max_zoom);
  create table blocks (level integer, col integer, row integer, depths blob not null, primary key (level, col, row));
`

export const chartsDirIn = dataDir => join(dataDir, 'charts')

// A Buffer need not start on a multiple of four.
const aligned = bytes => bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes)
const viewAs = (Type, bytes) => new Type(bytes.buffer, bytes.byteOffset, bytes.length / 4)

/** Each part is a flat list of longitudes and latitudes, in steps. */
export function packParts (parts) {
  const words = new Int32Array(parts.reduce((sum, part) => sum + 1 + part.length, 0))
  let at = 0
  for (const part of parts) {
    words[at] = part.length
    words.set(part, at + 1)
    at += 1 + part.length
  }
  return Buffer.from(words.buffer)
}

export function unpackParts (bytes) {
  const words = viewAs(Int32Array, aligned(bytes))
  const parts = []
  for (let at = 0; at < words.length; at += 1 + words[at]) parts.push(words.subarray(at + 1, at + 1 + words[at]))
  return parts
}

export const packBlock = depths => deflateSync(depths, { level: 1 })

export const unpackBlock = bytes => viewAs(Float32Array, aligned(inflateSync(bytes)))
