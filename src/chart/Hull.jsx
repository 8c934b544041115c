import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

export const HULL_SIZE = 52

// Seen from above, bow up, turning about the mast at 0,0.
const DECK = 'M0 -21C6.5 -13.5 9 -5 9 3C9 8.5 8.2 13 7 17Q0 18.6 -7 17C-8.2 13 -9 8.5 -9 3C-9 -5 -6.5 -13.5 0 -21Z'
const COCKPIT = 'M-3.6 6.5H3.6L3.1 13.5H-3.1Z'

/** A boat pointing along `courseDeg`, or a dot when it has no course to show. */
export function Hull ({ courseDeg, color, rimColor }) {
  const half = HULL_SIZE / 2

  return (
    <View style={{ transform: [{ rotate: `${courseDeg ?? 0}deg` }] }}>
      <Svg width={HULL_SIZE} height={HULL_SIZE} viewBox={`${-half} ${-half} ${HULL_SIZE} ${HULL_SIZE}`}>
        {courseDeg === null
          ? (
            <>
              <Circle r={12.5} fill={color} opacity={0.3} />
              <Circle r={9.5} fill={color} stroke={rimColor} strokeWidth={2.5} />
            </>
            )
          : (
            <>
              <Path d={DECK} fill='none' stroke={color} strokeWidth={6} strokeLinejoin='round' opacity={0.3} />
              <Path d={DECK} fill={color} stroke={rimColor} strokeWidth={2.2} strokeLinejoin='round' />
              <Path d={COCKPIT} fill={rimColor} opacity={0.55} />
            </>
            )}
        <Circle r={2.2} fill={rimColor} />
      </Svg>
    </View>
  )
}
