import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'

import { seededRandom } from './passage.js'
import { sail } from './serverClient.js'

const START_AT = Date.UTC(2026, 5, 21)
const MOST_POINTS_PER_BOAT = 2_000_000

/**
 * Boats that upload without pause to whichever server `current()` gives, and send again what is not acknowledged,
 * as phones do. `check` then proves that nothing acknowledged is lost and nothing is there twice.
 */
export async function startFleet (current, boatCount = 8) {
  const skipper = await current().signUp()
  const fleet = { acknowledged: 0, failures: [], isSailing: true }

  async function keepUploading (boat, random) {
    for (let size = 1; fleet.isSailing && boat.acknowledged < MOST_POINTS_PER_BOAT;) {
      const body = { points: sail(size, { startAt: START_AT + boat.acknowledged * 1000 }) }
      boat.sent = boat.acknowledged + size
      const reply = await current().request('POST', `/trips/${boat.trip.id}/points`, { as: skipper, body }).catch(error => error)
      if (reply.body?.acknowledged === size) {
        boat.acknowledged += size
        fleet.acknowledged += size
        size = random() < 0.8 ? 1 : 1 + Math.floor(random() * 300)
      } else {
        fleet.failures.push(reply.status ?? reply.code)
        await sleep(20)
      }
    }
  }

  const boats = []
  while (boats.length < boatCount) boats.push({ trip: await current().startTrip(skipper, await current().addBoat(skipper)), acknowledged: 0 })
  const sailing = boats.map((boat, seed) => keepUploading(boat, seededRandom(seed)))

  async function checkBoat ({ trip, acknowledged, sent }) {
    const { text } = await current().request('GET', `/trips/${trip.id}/export.csv`, { as: skipper })
    const times = text.trimEnd().split('\n').slice(1).map(row => Date.parse(row.slice(0, row.indexOf(','))))
    assert.equal(times.findIndex((t, i) => t !== START_AT + i * 1000), -1, 'A point is missing or repeated')
    assert.ok(times.length >= acknowledged && times.length <= sent, `${times.length} points are stored, of ${acknowledged} acknowledged`)
    assert.equal((await current().api(skipper, 'GET', `/trips/${trip.id}`)).pointCount, times.length)
    return times.length
  }

  return Object.assign(fleet, {
    async until (isDone) {
      while (!isDone()) await sleep(5)
    },

    /** Resolves once `count` more points are acknowledged. */
    progress (count) {
      const goal = fleet.acknowledged + count
      return fleet.until(() => fleet.acknowledged >= goal)
    },

    async stop () {
      fleet.isSailing = false
      await Promise.all(sailing)
    },

    /** Resolves to the number of points stored. */
    async check () {
      await fleet.stop()
      let count = 0
      for (const boat of boats) count += await checkBoat(boat)
      return count
    }
  })
}
