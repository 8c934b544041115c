import askPassword from '@inquirer/password'

import { selectIsSignedIn, selectServerUrl, selectUser, signIn } from '../../src/store/session/index.js'
import { isPassing } from '../../src/store/session/serverClient.js'

async function readPassword (email) {
  if (process.env.BTR_PASSWORD) return process.env.BTR_PASSWORD
  if (!process.stdin.isTTY) throw new Error('Give the password in BTR_PASSWORD.')
  return askPassword({ message: `Password for ${email}:` })
}

const fetchBoat = id => (dispatch, getState, { server }) => server.request({ path: `/boats/${encodeURIComponent(id)}` })

/** Makes sure that the store may record this boat. A sign-in saved by an earlier run serves while offline. */
export async function enterAsOwner ({ dispatch, getState }, { server: serverUrl, email, boat: boatId }) {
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
