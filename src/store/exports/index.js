import dayjs from 'dayjs'

import { CSV_HEADER, toCsvRows } from '../../../lib/track/csv.js'
import { selectBoats } from '../apis/boats.js'
import { selectLocalTrips } from '../queue/selectors.js'
import { selectAccessToken, selectServerUrl } from '../session/selectors.js'
import { UNREACHABLE } from '../session/serverClient.js'
import { readWholeTrip } from './wholeTrip.js'

function describeFile (state, { boatId, startAt }) {
  const boatName = selectBoats(state)?.find(({ id }) => id === boatId)?.name ?? 'Trip'
  return {
    name: `${boatName} ${dayjs(startAt).format('YYYY-MM-DD HHmm')}.csv`.replace(/[\s/\\:*?"<>|]+/g, '-'),
    mimeType: 'text/csv'
  }
}

async function saveFromDevice (context, trip, file) {
  let missingCount = trip.pointCount
  async function * chunks () {
    yield CSV_HEADER
    for await (const points of readWholeTrip(context, trip)) {
      missingCount -= points.length
      yield toCsvRows(points)
    }
  }
  await context.device.files.save({ ...file, chunks: chunks() })
  return { missingCount: Math.max(0, missingCount) }
}

async function downloadFromServer ({ device, getState, server }, trip, file) {
  // Asking for the trip first renews an old token, and tells a refusal from a lost connection.
  const { error } = await server.request({ path: `/trips/${trip.id}` })
  if (error) return { error }
  const url = `${selectServerUrl(getState())}/trips/${trip.id}/export.csv`
  const headers = { Authorization: `Bearer ${selectAccessToken(getState())}` }
  return device.files.download({ ...file, url, headers })
    .then(() => ({}), failure => ({ error: failure.status ? failure : UNREACHABLE }))
}

/**
 * Hands a trip to the user as CSV, whether or not it has been uploaded. Resolves to `{error}` or `{missingCount}`:
 * the points that had already left the device and could not be fetched back.
 */
export const exportTrip = trip => async (dispatch, getState, context) => {
  const file = describeFile(getState(), trip)
  const local = selectLocalTrips(getState()).find(({ id }) => id === trip.id)
  if (!local) return downloadFromServer(context, trip, file)
  return saveFromDevice(context, local, file)
    .catch(({ message }) => ({ error: { code: 'not_saved', message: `The file could not be written: ${message}` } }))
}
