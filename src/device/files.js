import { Platform, Share } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import FileShare from 'react-native-share'

import { downloadError } from './downloadError.js'

const { fs } = BlobUtil

// The cache is the one private folder that react-native-share may hand to other apps, and the system clears it.
const cachePath = name => `${fs.dirs.CacheDir}/${name.replace(/[^\w.-]+/g, '-')}`

async function offer (path, mimeType) {
  const url = `file://${path}`
  // React Native's own Share drops files on Android.
  if (Platform.OS === 'android') await FileShare.open({ url, type: mimeType, failOnCancel: false })
  else await Share.share({ url })
}

export const files = {
  async save ({ name, mimeType, chunks }) {
    const path = cachePath(name)
    await fs.writeFile(path, '', 'utf8')
    for await (const chunk of chunks) await fs.appendFile(path, chunk, 'utf8')
    await offer(path, mimeType)
  },

  async download ({ name, mimeType, url, headers }) {
    const path = cachePath(name)
    const { status } = (await BlobUtil.config({ path }).fetch('GET', url, headers)).info()
    if (status !== 200) throw downloadError(status, await fs.readFile(path, 'utf8'))
    await offer(path, mimeType)
  }
}
