import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsStorageUnreadable } from '../store/launch/index.js'
import { useTheme } from '../styles/index.js'
import { EmptyState } from '../ui/index.js'

/** The bare page, for the moment in which saved state or a screen's code is loading. */
export function Splash () {
  const { colors } = useTheme()
  const isUnreadable = useSelector(selectIsStorageUnreadable)

  return (
    <View aria-busy style={{ flex: 1, backgroundColor: colors.background }}>
      {isUnreadable && (
        <EmptyState
          icon='database-alert-outline'
          title='Can’t read this device’s storage'
          message='Nothing has been erased, and the app keeps trying. If this lasts, free some space or restart the device.'
        />
      )}
    </View>
  )
}
