import { discardLocalTrip } from '../queue/actions.js'
import { selectLocalTrips } from '../queue/selectors.js'
import { stopRecording } from '../recording/actions.js'
import { signOut } from '../session/actions.js'
import { serverApi } from './serverApi.js'

const post = path => body => ({ method: 'POST', path, body })
const postPublic = path => ({ serverUrl, ...body }) => ({ isPublic: true, serverUrl, method: 'POST', path, body })

export const { endpoints: { changePassword, signOutOthers, requestReset, resetPassword } } = serverApi.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation({ query: post('/auth/password') }),
    signOutOthers: build.mutation({ query: post('/auth/logout-others') }),
    requestReset: build.mutation({ query: postPublic('/auth/reset-request') }),
    resetPassword: build.mutation({ query: postPublic('/auth/reset') })
  })
})

/** Deletes the account, and the points that this device still holds for it. Resolves to `{error}`, absent on success. */
export const deleteAccount = password => async (dispatch, getState, { server }) => {
  const { error } = await server.request({ method: 'DELETE', path: '/me', body: { password } })
  if (error) return { error }
  await dispatch(stopRecording())
  await Promise.allSettled(selectLocalTrips(getState()).map(({ id }) => dispatch(discardLocalTrip(id))))
  return dispatch(signOut())
}
