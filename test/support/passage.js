import { KN_PER_MPS, destination, wrapDeg } from '../../lib/geo.js'
import { toPoint } from '../../lib/track/point.js'

/** Returns `random()`, which gives the same numbers from 0 to 1 for the same seed. */
export function seededRandom (seed) {
  let state = Math.imul(seed + 1, 2654435761) >>> 0
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
}

export function shuffled (items, random) {
  return items.map(item => [random(), item]).sort((a, b) => a[0] - b[0]).map(([, item]) => item)
}

/**
 * A simulated 1 Hz track with every instrument, `t` in ms. It is as hard to pack as a phone's: each fix is off by
 * up to 2 m and 40 ms, and every reading jitters in its last digits.
 */
export function simulatePassage (count, { seed = 1, startAt = Date.UTC(2026, 5, 21) } = {}) {
  const random = seededRandom(seed)
  const jitter = size => (2 * random() - 1) * size
  let boat = { lat: 54.5, lon: 10.25 }
  let courseDeg = 360 * random()
  return Array.from({ length: count }, (_, i) => {
    const speedKn = 6 + 1.5 * Math.sin(i / 300)
    courseDeg += jitter(1) + (i % 900 === 899 ? 90 : 0)
    boat = destination(boat, courseDeg, speedKn / KN_PER_MPS)
    return toPoint({
      ...destination(boat, 360 * random(), 2 * random()),
      t: startAt + i * 1000 + 40 * random(),
      sogKn: speedKn + jitter(0.3),
      cogDeg: wrapDeg(courseDeg + jitter(4)),
      twsKn: 14 + 3 * Math.sin(i / 200) + jitter(0.8),
      twaDeg: 70 + jitter(5),
      depthM: 20 + 10 * Math.sin(i / 500) + jitter(0.2)
    })
  })
}
