/** The standard allows 82 characters. Tag blocks and loggers add more. */
export const MAX_LINE_LENGTH = 1024

function find (text, character, from) {
  const index = text.indexOf(character, from)
  return index < 0 ? Infinity : index
}

/**
 * Cuts text that arrives in arbitrary pieces at CR or LF, and calls `onLine(text, start, end)` for each line
 * that is not empty. Lines are handed over as ranges, since most are never needed as strings.
 */
export function createLineSplitter (onLine, onOverlongLine) {
  let rest = ''

  function write (chunk) {
    const text = rest + chunk
    let start = 0
    let cr = find(text, '\r', rest.length)
    let lf = find(text, '\n', rest.length)
    for (let end = Math.min(cr, lf); end < Infinity; end = Math.min(cr, lf)) {
      if (end - start > MAX_LINE_LENGTH) onOverlongLine()
      else if (end > start) onLine(text, start, end)
      start = end + 1
      if (end === cr) cr = find(text, '\r', start)
      else lf = find(text, '\n', start)
    }
    // One character over the limit is enough to know an overlong line when its end comes.
    rest = text.slice(start, start + MAX_LINE_LENGTH + 1)
  }

  return { write, end: () => write('\n') }
}
