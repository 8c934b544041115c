import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'

/**
 * Lets the user choose a file. Resolves to `{ name, sizeBytes, body }`, or to null if they cancel. `body` is sent as
 * the `file` of a server call, and is never read into JavaScript. `sizeBytes` is null where the system does not say.
 *
 * The browser's twin offers only the given `extensions`. A phone offers every file, since it knows no type for most
 * marine formats, and would grey them out.
 */
export async function pickFile () {
  const [picked] = await pick().catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) return []
    throw error
  })
  if (!picked) return null

  // A cloud drive hands over a stream of unknown length, which Android's networking would cut short.
  const [copy] = await keepLocalCopy({ files: [{ uri: picked.uri, fileName: 'picked' }], destination: 'cachesDirectory' })
  if (copy.status !== 'success') throw new Error(`The file could not be read: ${copy.copyError}`)
  return { name: picked.name, sizeBytes: picked.size, body: { uri: copy.localUri } }
}
