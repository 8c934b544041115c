import { InvalidArgumentError, Option } from 'commander'

export const dataOption = () => new Option('--data <dir>', 'the server\'s data folder').default('./data').env('BTR_DATA')

/** The server's config for a command's options. */
export const serverConfig = async options => (await import('../server/config.js')).makeConfig(options)

export function parsePort (text) {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Use a port from 0 to 65535.')
  return Number(text)
}

/** `{ host, port }` from HOST:PORT. An IPv6 address goes in brackets. */
export function parseHostPort (text) {
  const [, inBrackets, name, port] = /^(?:\[([\da-f:.]+)\]|([\w.-]+)):(\d+)$/i.exec(text.trim()) ?? []
  if (!(port >= 1 && port <= 65_535)) throw new InvalidArgumentError('Use HOST:PORT, with a port from 1 to 65535.')
  return { host: inBrackets ?? name, port: Number(port) }
}

export function parseTime (text) {
  const ms = /^\d{4}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN
  if (Number.isNaN(ms)) throw new InvalidArgumentError('Use an ISO 8601 time, such as 2026-06-21T12:00:00Z.')
  return ms
}
