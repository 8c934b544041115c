import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const sheetsByTheme = new WeakMap()

/** The styles that `stylesFor(theme)` gives, computed once per theme however many components ask. */
export function useStyles (stylesFor) {
  const theme = useTheme()
  if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new WeakMap())
  const sheets = sheetsByTheme.get(theme)
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, StyleSheet.create(stylesFor(theme)))
  return sheets.get(stylesFor)
}
