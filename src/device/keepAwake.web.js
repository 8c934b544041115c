import { useEffect } from 'react'

import { holdScreenAwake } from './wakeLock.web.js'

export function useKeepAwake (isOn) {
  useEffect(() => isOn ? holdScreenAwake() : undefined, [isOn])
}
