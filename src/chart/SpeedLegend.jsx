import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { UNITS } from '../../lib/format.js'
import { selectUnits } from '../store/settings/index.js'
import { useStyles } from '../styles/index.js'
import { Text } from '../ui/index.js'
import { useChartColors } from './chartContext.js'
import { scaleTopKn } from './speedScale.js'

/** What the colours of `line` mean. Nothing until there is a line. */
export function SpeedLegend ({ line }) {
  const { speeds, ink, paper } = useChartColors()
  const styles = useStyles(stylesFor)
  const { speed: unit, perNm } = UNITS[useSelector(selectUnits)]
  if (line.settled.length + line.tail.length < 2) return null

  const top = `${Math.round(scaleTopKn(line) * perNm)} ${unit}`
  const text = { style: [styles.text, { color: ink }], maxFontSizeMultiplier: 1.3 }

  return (
    <View accessible role='img' aria-label={`Track colours: speed from 0 to ${top}`} style={[styles.legend, { backgroundColor: `${paper}D9` }]}>
      <Text {...text}>0</Text>
      <View style={styles.ramp}>{speeds.map(color => <View key={color} style={[styles.shade, { backgroundColor: color }]} />)}</View>
      <Text {...text}>{top}</Text>
    </View>
  )
}

const stylesFor = ({ faces }) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 3 },
  ramp: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  shade: { width: 11, height: 6 },
  text: { fontFamily: faces.caption, fontSize: 13, lineHeight: 16 }
})
