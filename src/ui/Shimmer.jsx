import SkeletonPlaceholder from 'react-native-skeleton-placeholder'

import { useTheme } from '../styles/index.js'

/** Draws each childless View inside it as a placeholder. */
export function Shimmer ({ children }) {
  const { colors } = useTheme()
  return (
    <SkeletonPlaceholder backgroundColor={colors.outlineVariant} highlightColor={colors.surfaceVariant}>
      {children}
    </SkeletonPlaceholder>
  )
}
