import { getPowerState, isLocationEnabled } from 'react-native-device-info'

import { checkBatteryUnrestricted, checkWarningsAllowed } from './notifications'
import { permissions } from './permissions'

export const readiness = {
  async check () {
    const [access, isLocationOn, hasNotifications, isBatteryUnrestricted, power, hasExactAlarms] = await Promise.all([
      permissions.checkLocation(),
      isLocationEnabled(),
      checkWarningsAllowed(),
      checkBatteryUnrestricted(),
      getPowerState(),
      permissions.hasExactAlarms()
    ])
    const isPowerSaverOn = power?.lowPowerMode ?? null
    return { ...access, isLocationOn, hasNotifications, isBatteryUnrestricted, isPowerSaverOn, hasExactAlarms }
  },

  async request (step) {
    await permissions.steps[step]()
  }
}
