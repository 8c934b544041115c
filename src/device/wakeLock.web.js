// Keeps the screen on until the returned function is called, where the browser allows it.
export function holdScreenAwake () {
  let pendingLock

  // The browser drops the lock whenever the page is hidden.
  function acquire () {
    if (!document.hidden) pendingLock = navigator.wakeLock?.request('screen').catch(() => null)
  }

  acquire()
  document.addEventListener('visibilitychange', acquire)
  return () => {
    document.removeEventListener('visibilitychange', acquire)
    pendingLock?.then(lock => lock?.release())
  }
}
