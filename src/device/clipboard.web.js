import { Clipboard } from 'react-native'

export async function copyText (text) {
  // Plain-http origins lack navigator.clipboard. react-native-web copies through a selection instead.
  if (navigator.clipboard) await navigator.clipboard.writeText(text)
  else if (!Clipboard.setString(text)) throw new Error('The browser refused to copy')
}
