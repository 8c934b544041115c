import { MarkerView } from '@rnmapbox/maps'
import { View } from 'react-native'

/** A view centred on `position`, above every layer. It needs nothing from the server, and touches go through it. */
export function ChartMarker ({ position, isOnTop = false, children }) {
  return (
    <MarkerView coordinate={[position.lon, position.lat]} allowOverlap isSelected={isOnTop} pointerEvents='none'>
      <View collapsable={false}>{children}</View>
    </MarkerView>
  )
}
