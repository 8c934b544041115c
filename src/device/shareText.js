import { Platform, Share } from 'react-native'

export const canShareText = true

// Android ignores `url`.
export async function shareText ({ title, url }) {
  await Share.share(Platform.OS === 'android' ? { title, message: url } : { url }, { subject: title })
}
