/** The user picks `phone.user.fileToPick`, `{ name, text }`, and cancels if there is none. */
export function documentPicker (phone) {
  return {
    RNDocumentPicker: {
      async pick () {
        const { name, text } = phone.user.fileToPick ?? {}
        if (!name) throw Object.assign(new Error('user canceled the document picker'), { code: 'OPERATION_CANCELED' })
        return [{ uri: `content://documents/${name}`, name, size: Buffer.byteLength(text), type: 'application/octet-stream' }]
      },
      async keepLocalCopy ({ files: [{ uri, fileName }] }) {
        phone.disk.files.set(`/cache/${fileName}`, phone.user.fileToPick.text)
        return [{ status: 'success', sourceUri: uri, localUri: `file:///cache/${fileName}` }]
      }
    }
  }
}
