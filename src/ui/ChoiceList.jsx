import { View } from 'react-native'

import { useTheme } from '../styles/index.js'
import { Row } from './Row.jsx'

/** Radio rows. `options` are `{ value, label, detail? }`. */
export function ChoiceList ({ label, options, value, onChange }) {
  const { colors } = useTheme()

  return (
    <View role='radiogroup' aria-label={label}>
      {options.map(option => {
        const isChosen = option.value === value
        return (
          <Row
            key={String(option.value)}
            role='radio'
            aria-checked={isChosen}
            title={option.label}
            detail={option.detail}
            icon={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
            iconColor={isChosen ? colors.primary : undefined}
            onPress={() => onChange(option.value)}
          />
        )
      })}
    </View>
  )
}
