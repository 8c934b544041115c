import { View } from 'react-native'

import { useTheme } from '../styles/index.js'

/** Spaces its children by `gap` units: in a column, or in a row that wraps. `isPadded` adds the page's margin. */
export function Stack ({ gap = 2, isRow, isPadded, style, ...rest }) {
  const { space } = useTheme()
  const row = isRow && { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }
  return <View style={[{ gap: space(gap) }, row, isPadded && { padding: space(2) }, style]} {...rest} />
}
