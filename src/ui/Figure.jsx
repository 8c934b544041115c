import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../styles/index.js'

const VARIANTS = { small: 'displaySmall', medium: 'displayMedium', large: 'displayLarge' }

/** An instrument readout: a caption over a large tabular figure, with its unit set apart. */
export function Figure ({ label, value, unit, size = 'medium', isOnBezel, style }) {
  const styles = useStyles(stylesFor)
  const quiet = isOnBezel ? styles.quietOnBezel : styles.quiet

  return (
    <View accessible role='group' aria-label={[label, value, unit].filter(Boolean).join(' ')} style={style}>
      <Text variant='labelSmall' style={quiet}>{label}</Text>
      <Text variant={VARIANTS[size]} numberOfLines={1} adjustsFontSizeToFit style={isOnBezel && styles.onBezel}>
        {value}
        {!!unit && <Text style={[styles.unit, quiet]}> {unit}</Text>}
      </Text>
    </View>
  )
}

const stylesFor = ({ colors, faces }) => ({
  quiet: { color: colors.onSurfaceVariant },
  quietOnBezel: { color: colors.onBezelVariant },
  onBezel: { color: colors.onBezel },
  unit: { fontFamily: faces.caption, fontSize: 16 }
})
