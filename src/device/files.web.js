import { MINUTE_MS } from '../../lib/time.js'
import { downloadError } from './downloadError.js'

function offer (name, blob) {
  const href = URL.createObjectURL(blob)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // The browser reads the blob some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS)
}

export const files = {
  async save ({ name, mimeType, chunks }) {
    const parts = []
    for await (const chunk of chunks) parts.push(new Blob([chunk]))
    offer(name, new Blob(parts, { type: mimeType }))
  },

  async download ({ name, url, headers }) {
    const response = await fetch(url, { headers })
    if (!response.ok) throw downloadError(response.status, await response.text())
    offer(name, await response.blob())
  }
}
