import { getPowerState } from 'react-native-device-info'

export const battery = {
  async read () {
    const power = await getPowerState()
    if (!(power?.batteryLevel >= 0)) return null
    return { percent: Math.round(power.batteryLevel * 100), isCharging: ['charging', 'full'].includes(power.batteryState) }
  }
}
