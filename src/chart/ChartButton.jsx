import { useStyles, useTheme } from '../styles/index.js'
import { IconButton } from '../ui/index.js'

/** A button on the chart's edge. With `isOn` true or false it is a toggle, filled while on. */
export function ChartButton ({ isOn, style, ...button }) {
  const { colors } = useTheme()
  const styles = useStyles(stylesFor)

  return (
    <IconButton
      color={isOn ? colors.onAction : colors.onSurface}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={[styles.button, isOn && styles.on, style]}
      {...button}
    />
  )
}

const stylesFor = ({ colors }) => ({
  button: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.raised },
  on: { borderColor: colors.action, backgroundColor: colors.action }
})
