import { KN_PER_MPS, destination } from '../../lib/geo.js'
import { toPoint } from '../../lib/track/point.js'
import { seededRandom } from './passage.js'

/**
 * The points, with `t` in ms, of a boat that sails `legs` of `{ count, courseDeg, sogKn, stepMs? }` from `start`.
 * Each fix is off by up to `noiseM`, and the error drifts as a receiver's does.
 */
export function * voyage (start, legs, { noiseM = 0, seed = 1 } = {}) {
  const random = seededRandom(seed)
  let { t } = start
  let at = start
  let errorDeg = 0
  for (const { count, courseDeg, sogKn, stepMs = 1000 } of legs) {
    for (let i = 0; i < count; i++) {
      errorDeg += (random() - 0.5) * 40
      yield toPoint({ ...destination(at, errorDeg, noiseM * (0.7 + 0.3 * random())), t, sogKn, cogDeg: courseDeg })
      at = destination(at, courseDeg, sogKn * stepMs / 1000 / KN_PER_MPS)
      t += stepMs
    }
  }
}
