import { readinessChecked } from './slice.js'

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
