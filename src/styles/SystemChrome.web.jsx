import { useEffect } from 'react'
import { useTheme } from 'react-native-paper'

/** Tells the browser the theme, so that its scroll bars, autofill and address bar do not glare at night. */
export function SystemChrome () {
  const { scheme, colors } = useTheme()

  useEffect(() => {
    Object.assign(document.body.style, { colorScheme: scheme, background: colors.background })
    document.querySelector('meta[name=theme-color]').content = colors.bezel
  }, [scheme, colors])

  return null
}
