import { View } from 'react-native'

import { useTheme } from '../styles/index.js'
import { Shimmer } from './Shimmer'

/** The outline of a list that is on its way. */
export function Skeleton ({ rows = 4 }) {
  const { colors, space } = useTheme()
  const bar = (width, height) =>
    ({ width, height, marginTop: space(1), borderRadius: 3, backgroundColor: colors.outlineVariant })

  return (
    <View accessible role='progressbar' aria-label='Loading' style={{ paddingHorizontal: space(2) }}>
      <Shimmer>
        <View>
          {Array.from({ length: rows }, (_, index) => (
            <View key={index} style={{ paddingVertical: space(1.25) }}>
              <View style={bar(200, 18)} />
              <View style={bar(130, 14)} />
            </View>
          ))}
        </View>
      </Shimmer>
    </View>
  )
}
