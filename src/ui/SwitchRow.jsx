import { View } from 'react-native'
import { Switch } from 'react-native-paper'

import { Row } from './Row.jsx'

/** The whole row is the switch, so that a wet thumb can't miss it. */
export function SwitchRow ({ value, onChange, ...row }) {
  return (
    <Row
      role='switch'
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={<View aria-hidden inert style={{ pointerEvents: 'none' }}><Switch value={value} /></View>}
      {...row}
    />
  )
}
