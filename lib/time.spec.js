import fc from 'fast-check'

import { toIso } from './time.js'

test('a time reads as Date writes it, within a minute and across minutes', () => {
  fc.assert(fc.property(fc.integer({ min: -4e12, max: 4e12 }), fc.integer({ min: -70_000, max: 70_000 }), (ms, stepMs) => {
    for (const t of [ms, ms + stepMs, ms + 0.5]) expect(toIso(t)).toBe(new Date(t).toISOString())
  }), { seed: 1 })
})
