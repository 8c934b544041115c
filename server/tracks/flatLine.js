// A line as one Float64Array, which is small to keep and quick to pass between threads.

const WIDTH = 5

export const countVertices = flat => flat.length / WIDTH

export function flatten (line) {
  const flat = new Float64Array(line.length * WIDTH)
  let at = 0
  for (const { t, lat, lon, sogKn, leg } of line) {
    flat[at++] = t
    flat[at++] = lat
    flat[at++] = lon
    flat[at++] = sogKn ?? NaN
    flat[at++] = leg
  }
  return flat
}

/** The one line that these flat lines make, end to end. */
export function unflatten (flats) {
  const line = []
  for (const flat of flats) {
    for (let i = 0; i < flat.length; i += WIDTH) {
      const sogKn = Number.isNaN(flat[i + 3]) ? null : flat[i + 3]
      line.push({ t: flat[i], lat: flat[i + 1], lon: flat[i + 2], sogKn, leg: flat[i + 4] })
    }
  }
  return line
}
