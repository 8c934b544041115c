// Degrees, then perhaps minutes and seconds, then the hemisphere.
const NUMBER = '(\\d+(?:[.,]\\d+)?)'
const angle = letters => `${NUMBER}(?:[°\\s]+${NUMBER}(?:['′’\\s]+${NUMBER})?)?[°'′’"″”\\s]*([${letters}])`
const WITH_LETTERS = new RegExp(`^${angle('NS')}[,;\\s]*${angle('EW')}$`, 'i')
const SIGNED = /^(-?\d+(?:\.\d+)?)(?:\s*[,;]\s*|\s+)(-?\d+(?:\.\d+)?)$/

function toDegrees (parts) {
  const [degrees, minutes, seconds] = parts.slice(0, 3).map(text => Number(text?.replace(',', '.') ?? 0))
  if (minutes >= 60 || seconds >= 60) return NaN
  return (degrees + minutes / 60 + seconds / 3600) * (/[SW]/i.test(parts[3]) ? -1 : 1)
}

/** Reads 54°30.120′N 010°15.000′E, 54 30.12 N 10 15 E or 54.502, 10.25 as `{ lat, lon }`. Anything else gives null. */
export function parsePosition (text) {
  const lettered = WITH_LETTERS.exec(text.trim())
  const [lat, lon] = lettered
    ? [toDegrees(lettered.slice(1, 5)), toDegrees(lettered.slice(5))]
    : SIGNED.exec(text.trim())?.slice(1).map(Number) ?? []
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null
}
