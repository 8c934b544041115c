import { selectIsSignedIn } from '../src/store/session/index.js'

/** Installs the service worker at sign-in. Someone who only follows a link is spared its download of the whole portal. */
export function keepPortal (store) {
  if (__DEV__ || !navigator.serviceWorker) return
  const stop = store.subscribe(() => {
    if (!selectIsSignedIn(store.getState())) return
    stop()
    // Without a network this fails, and the worker that is already installed stays.
    navigator.serviceWorker.register('/app/serviceWorker.js').catch(() => {})
  })
}
