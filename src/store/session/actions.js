import { SECOND_MS } from '../../../lib/time.js'
import { weighAnchor } from '../anchor/actions.js'
import { drainQueue } from '../queue/actions.js'
import { stopRecording } from '../recording/actions.js'
import { selectServerUrl } from './selectors.js'
import { UNREACHABLE } from './serverClient.js'
import { sessionChanged, sessionGranted } from './slice.js'

// These resolve to `{error}`, which is absent on success.

const enter = path => ({ serverUrl, ...body }) => async (dispatch, getState, { device, server, persistence }) => {
  serverUrl ??= selectServerUrl(getState()) ?? device.defaultServerUrl
  const { data, error } = await server.request({ isPublic: true, serverUrl, method: 'POST', path, body })
  if (!data?.accessToken) return { error: error ?? UNREACHABLE }
  dispatch(sessionGranted(serverUrl, data))
  await persistence.flush()
  return {}
}

/** `{serverUrl?, email, password}` */
export const signIn = enter('/auth/login')

/** `{serverUrl?, email, password, displayName, inviteToken?}` */
export const signUp = enter('/auth/register')

/** Ends a running trip and anchor watch. Points that cannot be sent within a few seconds wait for this account's next sign-in. */
export const signOut = () => async (dispatch, getState, { server, persistence }) => {
  await dispatch(stopRecording())
  await Promise.all([drainQueue, weighAnchor].map(finish => dispatch(finish({ withinMs: 3 * SECOND_MS }))))
  const { tokens } = getState().session
  dispatch(sessionChanged({ user: null, tokens: null }))
  await persistence.flush()
  if (tokens) server.request({ isPublic: true, method: 'POST', path: '/auth/logout', body: { refreshToken: tokens.refreshToken } })
  return {}
}
