import { createGpxReader } from '../../lib/gpx/read.js'
import { GPX_TRACK_TAIL, toGpxTrackHead, toGpxTrackPoints } from '../../lib/gpx/write.js'

/** The track points of a file, given as one text or as its pieces. */
export function readGpx (chunks) {
  const points = []
  const reader = createGpxReader(point => points.push(point))
  for (const chunk of [chunks].flat()) reader.write(chunk)
  reader.end()
  return points
}

export const writeGpx = (track, points) => toGpxTrackHead(track) + toGpxTrackPoints(points) + GPX_TRACK_TAIL
