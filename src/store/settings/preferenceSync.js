import { isRetryHint } from '../launch/index.js'
import { selectAccount, selectIsSignedIn } from '../session/selectors.js'
import { preferencesSettled, setPreferences } from './slice.js'

/** Keeps theme and units the same on all of an account's devices. A choice made offline wins. */
export function startPreferenceSync ({ dispatch, getState, listen, watch, server }) {
  async function sync () {
    const { preferences, isUnsent } = getState().settings
    const { data } = await server.request(isUnsent ? { path: '/me', method: 'PATCH', body: preferences } : { path: '/me' })
    if (data?.theme && getState().settings.preferences === preferences) dispatch(preferencesSettled(data))
  }

  watch(state => selectIsSignedIn(state) && selectAccount(state), account => account && sync())
  listen(setPreferences, sync)
  listen(isRetryHint, sync)
}
