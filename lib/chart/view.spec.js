import { scaleBar } from './scale.js'
import { boundsContain, boundsOf, fitBounds, growBounds, latToY, metresPerPx, yToLat } from './view.js'

const at = (lat, lon) => ({ lat, lon })

test('the projection agrees with Web Mercator, and goes back again', () => {
  expect(latToY(0)).toBe(0.5)
  expect(latToY(60)).toBeCloseTo(0.2903996, 6)
  expect(latToY(90)).toBeCloseTo(0, 6)
  expect(yToLat(latToY(-33.86))).toBeCloseTo(-33.86, 9)
  expect(metresPerPx(60, 10)).toBeCloseTo(38.2, 1)
})

test('bounds across 180° are narrow, whichever way the boat went', () => {
  expect(boundsOf([at(-17, 179), at(-16, -179)])).toEqual([179, -17, 181, -16])
  expect(boundsOf([at(-16, -179), at(-17, 179)])).toEqual([179, -17, 181, -16])
  expect(boundsOf([])).toBeNull()
})

test('the bounds of a circumnavigation are the world, once', () => {
  expect(boundsOf([0, 100, -160, -60, 40].map(lon => at(-40, lon)))).toEqual([-180, -40, 180, -40])
})

test('bounds contain a view on either side of 180°', () => {
  const grown = growBounds([-180, -17, -178, -16], 1)
  expect(grown).toEqual([178, -18, 184, -15])
  expect(boundsContain(grown, [179, -17, 179.5, -16])).toBe(true)
  expect(boundsContain(grown, [-179, -17, -177, -16])).toBe(true)
  expect(boundsContain(grown, [-179, -17, -175, -16])).toBe(false)
  expect(boundsContain(grown, [177, -17, 179, -16])).toBe(false)
})

test('fitted bounds fill the tighter side of the view', () => {
  const { center, zoom } = fitBounds([179, -0.1, 181.5, 0.1], { width: 400, height: 700 }, 15)
  expect(center.lon).toBeCloseTo(-179.75)
  expect(2.5 / 360 * 512 * 2 ** zoom).toBeCloseTo(400)
})

test('a single position, or a view with no room, still gives a camera', () => {
  expect(fitBounds([10, 54, 10, 54], { width: 400, height: 700 }, 15).zoom).toBe(15)
  expect(fitBounds([10, 54, 11, 55], { width: -20, height: 0 }, 15).zoom).toBe(0)
})

test.each([
  [40, 'nautical', '2 nm', 92.6],
  [4, 'nautical', '0.2 nm', 92.6],
  [1.5, 'nautical', '100 m', 66.7],
  [70, 'metric', '5 km', 71.4],
  [20, 'statute', '1 mi', 80.5]
])('at %d m a pixel, the %s scale bar reads %s', (mPerPx, units, label, widthPx) => {
  expect(scaleBar(mPerPx, 100, units)).toEqual({ label, widthPx: expect.closeTo(widthPx, 1) })
})
