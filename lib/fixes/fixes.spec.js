import fc from 'fast-check'

import { DAY_MS, HOUR_MS } from '../time.js'
import { createFixFilter } from './filter.js'
import { isDue, nextDue } from './schedule.js'

const START = Date.UTC(2026, 5, 21, 12)
const ERA_MS = 1024 * 7 * DAY_MS

/** Each step is a fix's second, or `[second, fields, clockErrorMs]`. The clock moves on a second a step. */
function play (steps) {
  const filter = createFixFilter()
  return steps.flatMap((step, i) => {
    const [second, fields, clockErrorMs = 0] = [step].flat()
    return filter({ t: START + second * 1000, lat: 54.5, lon: 10.25, ...fields }, START + i * 1000 + clockErrorMs)
  })
}
const seconds = steps => play(steps).map(({ point }) => (point.t - START) / 1000)
const range = (from, to) => Array.from({ length: to - from }, (_, i) => from + i)

describe('the fix filter', () => {
  test('drops repeated, reordered and cached fixes', () => {
    expect(seconds([-900, -900, -900, -900, 4, 4, 6, 5, 8, -900, 10])).toEqual([4, 6, 8, 10])
  })

  test('drops 0/0, missing and impossible positions, and fixes from mobile masts', () => {
    expect(seconds([0, [1, { lat: 0, lon: 0 }], [2, { lat: null }], [3, { lat: 91 }], [4, { accuracyM: 1500 }], [5, { t: NaN }], 6])).toEqual([0, 6])
  })

  test('lets no future fix block its successors, even as the first', () => {
    expect(seconds([9000, 1, 2, 45, 4, 1e8, 1e8 + 1, 7])).toEqual([1, 2, 4, 7])
    expect(seconds([0, 1, 9, 3, 4])).toEqual([0, 1, 3, 4])
  })

  test('corrects a week rollover before it judges the time', () => {
    expect(seconds([0, [1, { t: START + 1000 - ERA_MS }], 2, [3, { t: START + 3000 - 2 * ERA_MS }]])).toEqual([0, 1, 2, 3])
  })

  test.each([HOUR_MS, -HOUR_MS])('loses nothing when the clock is %d ms wrong, or is set under way', errorMs => {
    expect(seconds(range(0, 8).map(i => [i, {}, errorMs]))).toEqual(range(0, 8))
    expect(seconds(range(0, 8).map(i => [i, {}, i < 4 ? 0 : errorMs]))).toEqual(range(0, 8))
  })

  test('follows fix times that are set back together with the clock', () => {
    const after = range(3, 20).map(i => i - 3600)
    expect(seconds([0, 1, 2, ...after.map(second => [second, {}, -HOUR_MS])])).toEqual([0, 1, 2, ...after])
  })

  test('keeps fixes that arrive late in a burst', () => {
    expect(seconds([0, ...range(1, 60).map(i => [i, {}, (60 - i) * 1000])])).toEqual(range(0, 60))
  })

  test('marks a jump ashore, and is not misled by a wrong first fix', () => {
    const ashore = { lat: 54.52 }
    const jumps = steps => play(steps).map(({ isJump }) => Number(isJump)).join('')
    expect(jumps([0, 1, 2, [3, ashore], [4, ashore], 5])).toBe('000110')
    expect(jumps([[0, ashore], 1, 2, 3])).toBe('0100')
  })
})

describe('the schedule', () => {
  function sample (times, intervalMs) {
    let dueT = null
    return times.filter(t => isDue(dueT, t) && (dueT = nextDue(dueT, t, intervalMs)))
  }
  const jittered = fc.array(fc.integer({ min: -350, max: 350 }), { minLength: 3601, maxLength: 3601 })
    .map(jitters => jitters.map((jitter, i) => START + i * 1000 + jitter))

  test('takes each fix in Race mode and one a minute in Normal mode, with no drift, whatever the jitter', () => {
    fc.assert(fc.property(jittered, times => {
      expect(sample(times, 1000)).toHaveLength(3601)
      const minutes = sample(times, 60_000)
      expect(minutes).toHaveLength(61)
      minutes.forEach((t, i) => expect(Math.abs(t - START - i * 60_000)).toBeLessThan(1400))
    }), { seed: 3, numRuns: 20 })
  })

  test('thins a 10 Hz receiver to one point a second', () => {
    expect(sample(range(0, 6000).map(i => START + i * 100), 1000)).toHaveLength(601)
  })

  test('starts afresh after a gap', () => {
    expect(sample([0, ...range(175, 300)].map(i => START + i * 1000), 60_000).map(t => (t - START) / 1000)).toEqual([0, 175, 235, 295])
  })
})
