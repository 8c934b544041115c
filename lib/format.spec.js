import { formatCount, formatCourse, formatDistance, formatDuration, formatElapsed, formatPosition, formatSpeed } from './format.js'

test('positions read as on a chart, and round up into the next degree', () => {
  expect(formatPosition({ lat: 54.502, lon: 10.25 })).toBe('54°30.120′N 010°15.000′E')
  expect(formatPosition({ lat: -16.9999999, lon: 180.5 })).toBe('17°00.000′S 179°30.000′W')
})

test('courses have three digits, and north is 000°', () => {
  expect([87.2, 359.7].map(formatCourse)).toEqual(['087°', '000°'])
})

test('an unknown value is a dash, never a zero', () => {
  expect([formatPosition, formatCourse, formatSpeed, formatDistance, formatDuration].map(format => format(null))).toEqual(Array(5).fill('—'))
})

test('speeds and distances follow the units', () => {
  expect([formatSpeed(6.04), formatSpeed(10, 'metric'), formatDistance(23.619), formatDistance(100, 'statute')])
    .toEqual(['6.0 kn', '18.5 km/h', '23.62 nm', '115.1 mi'])
})

test('durations and counts read as people say them', () => {
  expect([-5, 45e3, 12 * 60e3, 221 * 60e3, 53 * 3600e3].map(formatDuration)).toEqual(['0 s', '45 s', '12 min', '3 h 41 min', '2 d 5 h'])
  expect([365, 4906.8].map(days => formatDuration(days * 86_400e3))).toEqual(['365 d 0 h', '13 y 158 d'])
  expect(formatElapsed(425_900)).toBe('0:07:05')
  expect([formatCount(1, 'point'), formatCount(13_292, 'point')]).toEqual(['1 point', '13,292 points'])
})
