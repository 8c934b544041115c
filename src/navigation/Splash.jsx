import { View } from 'react-native'

import { useTheme } from '../styles/index.js'

/** The bare page, for the moment in which saved state or a screen's code is loading. */
export function Splash () {
  const { colors } = useTheme()
  return <View aria-busy style={{ flex: 1, backgroundColor: colors.background }} />
}
