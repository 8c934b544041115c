// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
const PART_CHARS = 7900

/** Splits any JSON value into payloads. Base64 can be cut anywhere, and suits any database encoding. */
export function toPayloads (senderId, value) {
  const text = Buffer.from(JSON.stringify(value)).toString('base64')
  const count = Math.ceil(text.length / PART_CHARS)
  return Array.from({ length: count }, (_, i) =>
    `${senderId} ${count - 1 - i} ${text.slice(i * PART_CHARS, (i + 1) * PART_CHARS)}`)
}

/**
 * Returns a function that takes each payload in turn and calls `onValue` with every whole value that another
 * sender made. The payloads of one transaction arrive together and in order.
 */
export function payloadReader (ownId, onValue) {
  let text = ''
  return payload => {
    const [senderId, partsLeft, part] = payload.split(' ')
    if (senderId === ownId) return
    text += part
    if (Number(partsLeft) > 0) return
    const json = Buffer.from(text, 'base64').toString()
    text = ''
    onValue(JSON.parse(json))
  }
}
