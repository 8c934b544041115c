import { readFileSync, writeFileSync } from 'node:fs'
import { gunzipSync, gzipSync } from 'node:zlib'

// Polygons whose rings are flat lists of steps, in 1/10,000 degree. Made by scripts/chart-lakes.js.
const FILE = new URL('./lakes.json.gz', import.meta.url)
const STEPS_PER_DEG = 10_000

function packRing (ring) {
  const flat = ring.flat().map(deg => Math.round(deg * STEPS_PER_DEG))
  return flat.map((value, i) => value - (flat[i - 2] ?? 0))
}

function unpackRing (steps) {
  const ring = []
  for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
    x += steps[i]
    y += steps[i + 1]
    ring.push([x / STEPS_PER_DEG, y / STEPS_PER_DEG])
  }
  return ring
}

export const readLakes = () => JSON.parse(gunzipSync(readFileSync(FILE))).map(rings => rings.map(unpackRing))

export function writeLakes (polygons) {
  writeFileSync(FILE, gzipSync(JSON.stringify(polygons.map(rings => rings.map(packRing))), { level: 9 }))
}
