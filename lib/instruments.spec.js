import { readNmea, withChecksum } from '../test/support/nmea.js'
import { instrumentsAt, withReading } from './instruments.js'

const hear = (latest, at, ...bodies) =>
  readNmea(bodies.map(withChecksum)).readings.reduce((held, reading) => withReading(held, reading, at), latest)

test('true wind is taken as sent, or else derived from the log, or else from SOG', () => {
  const apparent = hear({}, 0, '$WIMWV,0.0,R,15.0,N,A')
  expect(instrumentsAt(apparent, 0, null)).toMatchObject({ awsKn: 15, twsKn: null, isDerived: false })
  expect(instrumentsAt(apparent, 0, 6)).toMatchObject({ twsKn: 9, isDerived: true })
  expect(instrumentsAt(hear(apparent, 0, '$IIVHW,,T,,M,5.0,N,,K'), 0, 6)).toMatchObject({ twsKn: 10 })
  expect(instrumentsAt(hear(apparent, 0, '$WIMWV,300.0,T,12.0,N,A'), 0, 6)).toMatchObject({ awsKn: 15, twsKn: 12, twaDeg: -60, isDerived: false })
})

test('each value goes blank 10 s after its own instrument last spoke', () => {
  const latest = hear(hear({}, 0, '$WIMWV,45.0,R,10.0,N,A'), 5000, '$SDDPT,4.2,0.0')
  expect(instrumentsAt(latest, 9999, 6)).toMatchObject({ awsKn: 10, depthM: 4.2 })
  expect(instrumentsAt(latest, 10_000, 6)).toMatchObject({ awsKn: null, awaDeg: null, twsKn: null, depthM: 4.2 })
})

test('DBT counts only once DPT is stale', () => {
  const both = hear({}, 0, '$SDDPT,5.0,-1.5', '$SDDBT,,f,5.0,M,,F')
  expect(instrumentsAt(both, 0)).toMatchObject({ depthM: 3.5, below: 'keel' })
  expect(instrumentsAt(hear(both, 10_000, '$SDDBT,,f,5.0,M,,F'), 10_000)).toMatchObject({ depthM: 5, below: 'transducer' })
})

test('marine report 7: a sounder that loses the bottom blanks the depth at once', () => {
  expect(instrumentsAt(hear({}, 0, '$SDDPT,4.2,0.0', '$SDDPT,,0.0'), 0).depthM).toBeNull()
})
