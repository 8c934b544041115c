export { useTheme } from 'react-native-paper'

export { ThemeProvider } from './ThemeProvider.jsx'
export { useStyles } from './useStyles.js'
