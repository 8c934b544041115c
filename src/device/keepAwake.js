import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

// Both calls reject on Android once the activity is gone, when there is no screen left to keep on.
const ignore = () => {}

export function useKeepAwake (isOn) {
  const tag = useId()
  useEffect(() => {
    if (!isOn) return
    activateKeepAwakeAsync(tag).catch(ignore)
    return () => { deactivateKeepAwake(tag).catch(ignore) }
  }, [isOn, tag])
}
