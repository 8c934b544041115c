import { toFix, toLocationError } from './fix.js'

export const location = {
  watch (onFix, onError) {
    const watchId = navigator.geolocation.watchPosition(
      position => onFix(toFix(position)),
      error => onError(toLocationError(error)),
      { enableHighAccuracy: true, maximumAge: 0 }
    )
    return () => navigator.geolocation.clearWatch(watchId)
  }
}
