export { selectDeviceId, selectTheme, selectUnits, setActiveBoat, setPreferences } from './slice.js'
