import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

const textFontUrls = import.meta.glob('../assets/fonts/*.ttf', { eager: true, import: 'default' })

const addFont = (family, url, display) => document.fonts.add(new FontFace(family, `url(${url})`, { display }))

/** Names each font as a phone does, after its file. A browser fetches one only when a page uses it. */
export function addFonts () {
  for (const [path, url] of Object.entries(textFontUrls)) addFont(path.match(/([^/]+)\.ttf$/)[1], url, 'swap')
  addFont('MaterialDesignIcons', iconFontUrl, 'block')
}
