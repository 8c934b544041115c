import fc from 'fast-check'

import { destination, distanceM } from '../geo.js'
import { LEG } from './line.js'
import { simplifyLine } from './simplify.js'

const START = { lat: 54.5, lon: 10.2 }

function sail (steps, start = START) {
  let at = { ...start, t: 0 }
  return steps.map(({ courseDeg = 90, rangeM = 3, stepMs = 1000, leg = LEG.sailed }) => {
    at = { ...destination(at, courseDeg, rangeM), t: at.t + stepMs, sogKn: null, leg }
    return at
  })
}
const repeat = (count, stepOf = () => ({})) => Array.from({ length: count }, (_, i) => stepOf(i))

function worstErrorM (line, simple) {
  let next = 1
  return line.reduce((worstM, vertex) => {
    if (vertex.t > simple[next].t) next++
    const [a, b] = [simple[next - 1], simple[next]]
    const share = (vertex.t - a.t) / (b.t - a.t)
    return Math.max(worstM, distanceM(vertex, { lat: a.lat + share * (b.lat - a.lat), lon: a.lon + share * (b.lon - a.lon) }))
  }, 0)
}

const wanders = fc.array(fc.record({
  courseDeg: fc.integer({ min: 0, max: 359 }),
  rangeM: fc.integer({ min: 0, max: 30 }),
  leg: fc.constantFrom(LEG.sailed, LEG.sailed, LEG.sailed, LEG.gap, LEG.hidden)
}), { minLength: 2, maxLength: 300, size: 'max' }).map(steps => sail(steps))

test('an empty line and a single vertex stay as they are', () => {
  expect(simplifyLine([], { toleranceM: 1 })).toEqual([])
  expect(simplifyLine(sail([{}]), { toleranceM: 1 })).toEqual(sail([{}]))
})

test('a steady course keeps only its ends, also across 180°', () => {
  expect(simplifyLine(sail(repeat(500), { lat: 0, lon: 179.995 }), { toleranceM: 1 })).toHaveLength(2)
})

test('a change of speed on a straight course survives', () => {
  const line = sail(repeat(200, i => ({ rangeM: i < 100 ? 1 : 4 })))
  expect(simplifyLine(line, { toleranceM: 1 })).toEqual([line[0], line[99], line[199]])
})

test('no vertex ends up beyond the tolerance, and every break stays', () => {
  fc.assert(fc.property(wanders, line => {
    const simple = simplifyLine(line, { toleranceM: 20 })
    expect(worstErrorM(line, simple)).toBeLessThan(20.01)
    expect(simple.filter(({ leg }) => leg !== LEG.sailed)).toEqual(line.filter(({ leg }) => leg !== LEG.sailed))
  }), { seed: 1 })
})

test('the ends stay and the limit holds, however many breaks there are', () => {
  fc.assert(fc.property(wanders, fc.integer({ min: 4, max: 100 }), (line, maxVertices) => {
    const simple = simplifyLine(line, { maxVertices })
    expect(simple.length).toBeLessThanOrEqual(maxVertices)
    expect([simple[0].t, simple.at(-1).t]).toEqual([line[0].t, line.at(-1).t])
  }), { seed: 2 })
})

test('a line that is all gaps is still drawn as gaps', () => {
  const line = sail(repeat(5000, i => ({ courseDeg: i, stepMs: 300_000, leg: LEG.gap })))
  const simple = simplifyLine(line, { maxVertices: 100 })
  expect(simple.length).toBeGreaterThan(90)
  expect(simple.every(({ leg }) => leg === LEG.gap)).toBe(true)
})

test('among many short gaps, a long one keeps its ends', () => {
  const line = sail(repeat(5000, i => i % 10 ? {} : { leg: LEG.gap, stepMs: i === 2500 ? 3_600_000 : 2000 }))
  const simple = simplifyLine(line, { maxVertices: 40 })
  expect(simple[simple.indexOf(line[2500]) - 1].t).toBe(line[2499].t)
})

test('a long zigzag takes a bounded number of looks at each vertex, and uses its allowance', () => {
  const line = repeat(20_000, i => ({ t: i * 1000, lat: (i % 2) * 0.001, lon: i * 0.00001, leg: LEG.sailed }))
  let reads = 0
  const counted = new Proxy(line, { get: (target, key) => { reads++; return target[key] } })
  expect(simplifyLine(counted, { maxVertices: 1000 }).length).toBeGreaterThan(500)
  expect(reads / line.length).toBeLessThan(100)
})

test('emphasis moves the detail', () => {
  const line = sail(repeat(2000, i => ({ courseDeg: i * 3 })))
  const simple = simplifyLine(line, { maxVertices: 100, emphasis: line.map((_, i) => i < 200 ? 1 : 0.001) })
  expect(simple.filter(({ t }) => t <= line[200].t).length).toBeGreaterThan(60)
})
