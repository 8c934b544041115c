import { busy, gone } from '../http/errors.js'
import { LIMITS } from '../limits.js'
import { flatten } from './flat.js'

const STORE_UPLOADS = new URL('./storeUploads.js', import.meta.url)

// These keep one commit short, and its statements within the databases' limits on parameters.
const GROUP_UPLOADS = 1000
const GROUP_POINTS = 10_000

/**
 * Uploads that arrive while one commit waits for the disk share the next one. A lone upload waits for nothing.
 * `store(upload, points)` resolves, once the points are durable, to the trip's `endReason`.
 */
export function createGroupCommit ({ transact, events }) {
  const waiting = []
  let waitingPoints = 0
  let draining = null

  function takeGroup () {
    let pointCount = 0
    let size = 0
    while (size < waiting.length && size < GROUP_UPLOADS && pointCount < GROUP_POINTS) pointCount += waiting[size++].points.length
    waitingPoints -= pointCount
    return { group: waiting.splice(0, size), pointCount }
  }

  function settle ({ upload, resolve, reject }, result) {
    if (!result) return reject(gone('trip'))
    events.emit(upload.isLiveOnly ? 'position' : 'points', result.event)
    resolve(result.endReason)
  }

  async function drain () {
    await new Promise(resolve => setImmediate(resolve))
    while (waiting.length > 0) {
      const { group, pointCount } = takeGroup()
      try {
        const flat = flatten(group.map(entry => entry.points), pointCount)
        const results = await transact(STORE_UPLOADS, { uploads: group.map(entry => entry.upload), flat })
        group.forEach((entry, i) => settle(entry, results[i]))
      } catch (error) {
        for (const { reject } of group) reject(error)
      }
    }
    draining = null
  }

  return {
    store: (upload, points) => new Promise((resolve, reject) => {
      if (waitingPoints + waiting.length >= LIMITS.waitingPoints) throw busy()
      waiting.push({ upload, points, resolve, reject })
      waitingPoints += points.length
      draining ??= drain()
    }),
    finish: async () => draining
  }
}
