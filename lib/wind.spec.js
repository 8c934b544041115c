import { trueWind } from './wind.js'

describe('true wind', () => {
  it.each([
    ['dead ahead', 15, 0, 5, 10, 0],
    ['on the starboard beam', Math.hypot(6, 6), 45, 6, 6, 90],
    ['on the port beam', Math.hypot(6, 6), -45, 6, 6, -90],
    ['astern, as fast as the boat', 0, 0, 5, 5, 180]
  ])('is found %s', (_, awsKn, awaDeg, boatKn, twsKn, twaDeg) => {
    expect(trueWind({ awsKn, awaDeg }, boatKn)).toEqual({ twsKn: expect.closeTo(twsKn), twaDeg: expect.closeTo(twaDeg) })
  })

  it('has no angle when motoring in a calm', () => {
    expect(trueWind({ awsKn: 5, awaDeg: 0 }, 5)).toEqual({ twsKn: 0, twaDeg: null })
  })

  it('is unknown without the boat\'s speed or the apparent wind', () => {
    expect(trueWind({ awsKn: 5, awaDeg: 30 }, null)).toBeNull()
    expect(trueWind({ awsKn: null, awaDeg: 30 }, 5)).toBeNull()
  })
})
