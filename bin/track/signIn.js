import askPassword from '@inquirer/password'

import { selectAccessToken, selectIsSignedIn, selectServerUrl, selectUser, signIn } from '../../src/store/session/index.js'
import { isPassing } from '../../src/store/session/serverClient.js'
import { sessionGranted } from '../../src/store/session/slice.js'
import { deviceNamed } from '../../src/store/settings/slice.js'

async function readPassword (email) {
  if (process.env.BTR_PASSWORD) return process.env.BTR_PASSWORD
  if (!process.stdin.isTTY) throw new Error('Give the password in BTR_PASSWORD.')
  return askPassword({ message: `Password for ${email}:` })
}

const fetchBoat = id => (dispatch, getState, { server }) => server.request({ path: `/boats/${encodeURIComponent(id)}` })

async function enterWithPassword ({ dispatch, getState }, { server: serverUrl, email, boat: boatId }) {
  const isSaved = () => selectIsSignedIn(getState()) && selectServerUrl(getState()) === serverUrl &&
    selectUser(getState()).email === email.trim().toLowerCase()

  let reply = isSaved() && await dispatch(fetchBoat(boatId))
  if (!isSaved()) {
    const { error } = await dispatch(signIn({ serverUrl, email, password: await readPassword(email) }))
    if (error) throw new Error(`Cannot sign in at ${serverUrl}. ${error.message}`)
    reply = await dispatch(fetchBoat(boatId))
  }

  if (reply.error && !isPassing(reply.error)) throw new Error(`${email} has no boat with the id ${boatId}.`)
  if (reply.data?.role === 'viewer') throw new Error(`Only its owner can record ${reply.data.name}.`)
}

const enterWithToken = (token, { server: serverUrl, boat: boatId }) => async (dispatch, getState, { server, persistence }) => {
  const isSaved = selectAccessToken(getState()) === token && selectServerUrl(getState()) === serverUrl
  const { data: device, error } = await server.send({ serverUrl, path: '/device' }, token)
  if (error && isPassing(error) && isSaved) return
  if (error) throw new Error(`Cannot sign in at ${serverUrl}. ${error.status === 401 ? 'The device token is wrong or revoked.' : error.message}`)
  if (device.boatId !== boatId) throw new Error(`The device token is for the boat ${device.boatId}.`)

  // Under the owner's id, so that points which wait are kept when a token is replaced.
  dispatch(sessionGranted(serverUrl, { user: { id: device.ownerId, displayName: device.name }, accessToken: token, refreshToken: token }))
  dispatch(deviceNamed(device.id))
  await persistence.flush()
}

/** Makes sure that the store may record this boat. A sign-in saved by an earlier run serves while offline. */
export const enter = (store, options) =>
  options.email ? enterWithPassword(store, options) : store.dispatch(enterWithToken(process.env.BTR_TOKEN.trim(), options))
