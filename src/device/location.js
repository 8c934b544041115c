import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'

import { toFix, toLocationError } from './fix.js'
import { permissions } from './permissions'

// The library's defaults are a fix every 100 m, at low accuracy.
const EVERY_FIX = { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 }

// Only the guide prompts for permission. On iOS, our patch is what enables background updates.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' })

// The library's watch ids collide and only its first watcher's options count, so there is one native watch.
const watchers = new Set()
let watchId = null

function reportFix (position) {
  const fix = toFix(position)
  watchers.forEach(watcher => watcher.onFix(fix))
}

async function reportError (error) {
  // Android reports a missing permission as "no provider".
  const { location, isPrecise } = await permissions.checkLocation()
  const isRefused = location === 'denied' || location === 'unasked' || (Platform.OS === 'android' && !isPrecise)
  watchers.forEach(watcher => watcher.onError(isRefused ? { code: 'denied' } : toLocationError(error)))
}

function clearIfUnused () {
  if (watchers.size > 0 || watchId === null) return
  Geolocation.clearWatch(watchId)
  watchId = null
}

export const location = {
  watch (onFix, onError) {
    const watcher = { onFix, onError }
    watchers.add(watcher)
    watchId ??= Geolocation.watchPosition(reportFix, reportError, EVERY_FIX)

    return () => {
      watchers.delete(watcher)
      // A dead Android watch needs the restart. An iOS watch recovers by itself, and once stopped in the
      // background may not start again, so it is kept for a caller who watches again at once.
      if (Platform.OS === 'ios') Promise.resolve().then(clearIfUnused)
      else clearIfUnused()
    }
  }
}
