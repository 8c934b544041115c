import { View } from 'react-native'
import { Icon as PaperIcon } from 'react-native-paper'

import { useTheme } from '../styles/index.js'

/** A Material Design icon beside words that say the same, so screen readers skip it. */
export function Icon ({ name, size = 24, color }) {
  const { colors } = useTheme()
  return <View aria-hidden><PaperIcon source={name} size={size} color={color ?? colors.onSurfaceVariant} /></View>
}
