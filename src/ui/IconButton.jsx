import { IconButton as PaperIconButton } from 'react-native-paper'

import { useStyles } from '../styles/index.js'

export function IconButton ({ label, color, style, ...rest }) {
  const styles = useStyles(stylesFor)
  return <PaperIconButton accessibilityLabel={label} iconColor={color} style={[styles.button, style]} {...rest} />
}

const stylesFor = ({ radius, touchSize }) => ({
  button: { width: touchSize, height: touchSize, margin: 0, borderRadius: radius }
})
