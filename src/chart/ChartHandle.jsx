import { View } from 'react-native'

import { useStyles } from '../styles/index.js'
import { Text } from '../ui/index.js'
import { useChartColors } from './chartContext.js'
import { DraggableMarker } from './surface/DraggableMarker'

/**
 * A point that the user can drag: `{ id, position, label, onDragEnd }`, and optionally `onDrag`, `onPress`, a `color`
 * and a short `text` inside. Both drag handlers get `{ lat, lon }`. On an iPhone a drag begins with a long press.
 */
export function ChartHandle ({ text = '', color, isSelected, ...marker }) {
  const { paper, ink } = useChartColors()
  const styles = useStyles(stylesFor)
  const rim = color ?? ink
  const [ground, figure] = isSelected ? [rim, paper] : [paper, rim]

  return (
    <DraggableMarker look={`${text} ${ground} ${figure}`} isSelected={isSelected} {...marker}>
      <View style={styles.target}>
        <View style={[styles.disc, { borderColor: rim, backgroundColor: ground }]}>
          <Text variant='labelMedium' allowFontScaling={false} style={{ color: figure }}>{text}</Text>
        </View>
      </View>
    </DraggableMarker>
  )
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' }

const stylesFor = ({ touchSize }) => ({
  target: { ...CENTRED, width: touchSize, height: touchSize },
  disc: { ...CENTRED, minWidth: 28, height: 28, borderRadius: 14, borderWidth: 2.5 }
})
