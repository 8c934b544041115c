import { faultOfSize } from '../../../lib/offline/area.js'
import { OFFLINE_CONTENTS } from '../../extensions/offlineContents.js'
import { getChartSources } from '../layers/index.js'
import { selectServerUrl } from '../session/selectors.js'
import { selectItem } from '../synced/selectors.js'
import { selectIsAsked } from './selectors.js'
import { downloadEnded, heldChanged, progressed } from './slice.js'

/** Resolves to an area's likely size in MB, or rejects with the error. */
export const estimateArea = bbox => async (dispatch, getState, context) =>
  (await Promise.all(OFFLINE_CONTENTS.map(content => content.estimateMb(context, bbox)))).reduce((sum, mb) => sum + mb)

function refuseIfLarge (sizeMb) {
  const fault = faultOfSize(sizeMb)
  if (fault) throw Object.assign(new Error(fault), { isTooLarge: true })
}

/** Downloads a new copy beside the old one, which it replaces only once it is whole. */
export async function download (context, { id, bbox }, isStopped) {
  const { device, dispatch, getState, persistence } = context
  const held = () => getState().offline.held

  function save (changes) {
    dispatch(heldChanged({ ...held(), [id]: { ...held()[id], ...changes } }))
    return persistence.flush()
  }

  async function startAttempt () {
    const earlier = held()[id]?.attempt
    const isAsked = selectIsAsked(getState(), id) || !!earlier?.isAsked
    const asking = getChartSources.initiate(selectServerUrl(getState()), { subscribe: false, forceRefetch: true })
    const { revision } = await dispatch(asking).unwrap()
    refuseIfLarge(await dispatch(estimateArea(bbox)))
    const canResume = earlier?.revision === revision && earlier.bbox.join() === bbox.join()
    const attempt = { name: canResume ? earlier.name : device.newId(), bbox, revision }
    await save({ attempt: { ...attempt, isAsked } })
    return attempt
  }

  async function fetchContents (attempt) {
    let doneMb = 0
    for (const [index, content] of OFFLINE_CONTENTS.entries()) {
      doneMb += await content.download(context, {
        ...attempt,
        report ({ share, sizeMb }) {
          if (isStopped() || !selectItem(getState(), id)) throw new Error('The download was stopped.')
          refuseIfLarge(doneMb + sizeMb)
          const percent = Math.floor(100 * (index + share) / OFFLINE_CONTENTS.length)
          if (percent !== getState().offline.progress.percent) dispatch(progressed({ id, percent }))
        }
      })
    }
    return doneMb
  }

  dispatch(progressed({ id, percent: 0 }))
  try {
    const attempt = await startAttempt()
    const sizeMb = await fetchContents(attempt)
    await save({ attempt: null, copy: { ...attempt, sizeMb, downloadedAt: device.now() } })
    dispatch(downloadEnded({ id }))
  } catch ({ message, isTooLarge }) {
    if (isTooLarge) await save({ attempt: null })
    dispatch(downloadEnded({ id, failure: { message, isTooLarge } }))
  }
}
