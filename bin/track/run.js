import { mkdirSync } from 'node:fs'
import { join } from 'node:path'

import { formatCount, formatDistance } from '../../lib/format.js'
import { SECOND_MS } from '../../lib/time.js'
import { createAppStore } from '../../src/store/index.js'
import { lastPointOf } from '../../src/store/queue/head.js'
import { retryUpload, selectLocalTrips } from '../../src/store/queue/index.js'
import { tripClosed } from '../../src/store/queue/slice.js'
import { selectPlan, selectRecordingStatus, selectRecordingTrip, startRecording, stopRecording } from '../../src/store/recording/index.js'
import { RECORDER_SERVICES } from '../../src/store/services.js'
import { selectIsSignedIn } from '../../src/store/session/index.js'
import { createNodeDevice } from './device.js'
import { readLog } from './readLog.js'
import { createReplay } from './replay.js'
import { enterAsOwner } from './signIn.js'
import { openStorage } from './storage.js'

const GRACE_MS = 5 * SECOND_MS

const say = text => console.error(text)

function startReports ({ getState, listen, watch }) {
  watch(state => selectRecordingStatus(state).kind === 'offline', (isOffline, wasOffline) => {
    if (isOffline || wasOffline) say(isOffline ? 'The server cannot be reached. Points wait on this computer.' : 'The server is back.')
  })
  listen(tripClosed, ({ payload: { tripId } }) => {
    const { pointCount, distanceNm } = selectLocalTrips(getState()).find(({ id }) => id === tripId) ?? {}
    if (pointCount !== undefined) console.log(`Trip ${tripId}: ${formatCount(pointCount, 'point')}, ${formatDistance(distanceNm)}`)
  })
}

const selectIsSettled = state => !selectIsSignedIn(state) || selectLocalTrips(state).every(trip => trip.refused > 0 && trip.waiting === 0)
const settle = timeoutMs => (dispatch, getState, { until }) => until(selectIsSettled, timeoutMs)

async function record ({ dispatch, getState }, replay, { boat: boatId, mode }) {
  const unfinished = selectRecordingTrip(getState())
  if (unfinished && !replay.resumes(unfinished, lastPointOf(getState().queue.heads[unfinished.id])?.t)) await dispatch(stopRecording())
  for (const { id, refused } of selectLocalTrips(getState())) if (refused > 0) dispatch(retryUpload(id))
  await dispatch(startRecording({ boatId, mode, restartsWhenMoving: true }))

  const interrupted = new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve))
  let isInterrupted = false
  interrupted.then(() => { isInterrupted = true })

  await Promise.race([replay.play(() => isInterrupted || !selectPlan(getState())), interrupted])
  const wasCutShort = isInterrupted || !selectPlan(getState())
  await dispatch(stopRecording())
  await Promise.race([dispatch(settle()), interrupted.then(() => dispatch(settle(GRACE_MS)))])

  const left = selectLocalTrips(getState())
  if (left.length > 0) {
    const count = formatCount(left.reduce((sum, trip) => sum + trip.waiting + trip.refused, 0), 'point')
    throw new Error(`${count} not uploaded, and kept for the next run. ${left.find(trip => trip.refusalMessage)?.refusalMessage ?? ''}`.trim())
  }
  if (wasCutShort) throw new Error('The replay stopped before the end of the file.')
}

/** Runs the app's recorder and uploader on a log file. */
export async function track (options) {
  const replay = createReplay(await readLog(options.replay), options)
  mkdirSync(options.data, { recursive: true, mode: 0o700 })
  const storage = openStorage(join(options.data, `track-${options.boat}.sqlite`))
  const device = createNodeDevice({ storage, location: replay.location, now: replay.now, say })
  const app = createAppStore(device, [...RECORDER_SERVICES, startReports])
  try {
    await app.ready
    await enterAsOwner(app.store, options)
    await record(app.store, replay, options)
  } finally {
    await app.dispose()
    storage.close()
  }
}
