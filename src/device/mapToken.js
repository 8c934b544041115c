import Config from 'react-native-config'

export const MAPBOX_TOKEN = Config.MAPBOX_TOKEN || null
