import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { scaleBar } from '../../lib/chart/scale.js'
import { metresPerPx } from '../../lib/chart/view.js'
import { selectUnits } from '../store/settings/index.js'
import { useStyles } from '../styles/index.js'
import { Text } from '../ui/index.js'
import { useChartColors } from './chartContext.js'

const MAX_WIDTH = 100

export function ScaleBar ({ view }) {
  const { ink, paper } = useChartColors()
  const styles = useStyles(stylesFor)
  const { label, widthPx } = scaleBar(metresPerPx(view.center.lat, view.zoom), MAX_WIDTH, useSelector(selectUnits))

  return (
    <View accessible role='img' aria-label={`Scale: ${label}`} style={[styles.scale, { backgroundColor: `${paper}D9` }]}>
      <View style={[styles.bar, { width: widthPx, borderColor: ink }]}><View style={[styles.half, { backgroundColor: ink }]} /></View>
      <Text maxFontSizeMultiplier={1.3} style={[styles.text, { color: ink }]}>{label}</Text>
    </View>
  )
}

const stylesFor = ({ faces }) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 3 },
  bar: { height: 6, borderWidth: 1 },
  half: { width: '50%', height: '100%' },
  text: { fontFamily: faces.caption, fontSize: 13, lineHeight: 16 }
})
