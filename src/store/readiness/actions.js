import { selectCanLocate, selectReadiness } from './selectors.js'
import { readinessChecked } from './slice.js'

const NO_HTTPS = { code: 'plain_http', message: 'A browser tells its location only to pages opened over HTTPS.' }

// A check that fails leaves the last answer standing: it must never be what stops a recording.
export const checkReadiness = () => async (dispatch, getState, { device }) => {
  const [checks, battery] = await Promise.allSettled([device.readiness.check(), device.battery.read()])
  dispatch(readinessChecked({
    ...checks.value && { checks: { ...checks.value, canRunInBackground: device.platform !== 'web' } },
    battery: battery.value ?? null
  }))
}

/** Prompts for one of `selectReadinessSteps`, or opens the page of the system's settings that holds it. */
export const requestReadiness = step => async (dispatch, getState, { device }) => {
  await Promise.allSettled([device.readiness.request(step)])
  await dispatch(checkReadiness())
}

/** Asks for location if it is not allowed yet. Resolves to `{error}`, which names `purpose` and is absent on success. */
export const ensureLocation = purpose => async (dispatch, getState) => {
  await dispatch(checkReadiness())
  if (selectReadiness(getState())?.isPlainHttp) return { error: NO_HTTPS }
  if (!selectReadiness(getState()) || selectCanLocate(getState())) return {}
  await dispatch(requestReadiness('location'))
  return selectCanLocate(getState()) ? {} : { error: { code: 'location_denied', message: `${purpose} needs permission to use your location.` } }
}
