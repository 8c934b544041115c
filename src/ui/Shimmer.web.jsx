import { StyleSheet, View } from 'react-native'

export function Shimmer ({ children }) {
  return <View style={styles.pulse}>{children}</View>
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ from: { opacity: 1 }, to: { opacity: 0.4 } }],
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite'
  }
})
