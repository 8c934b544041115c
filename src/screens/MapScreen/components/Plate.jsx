import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'

/** A panel on the chart, as a paper chart has its title. */
export function Plate ({ style, ...rest }) {
  const styles = useStyles(stylesFor)
  return <View style={[styles.plate, style]} {...rest} />
}

const stylesFor = ({ colors, radius }) => ({
  plate: {
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.raised
  }
})
