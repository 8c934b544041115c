const REPACK_CHUNKS = new URL('./repackChunks.js', import.meta.url)
const DELAY_MS = 30_000

/** Repacks tracks a while after late points have joined them. One that a crash leaves out only takes more room. */
export function createRepacking ({ transact, log }) {
  const due = new Map()
  let timer = null
  let running = Promise.resolve()

  async function repack (tracks) {
    for (const [tripId, boatId] of tracks) {
      for (let after = -Number.MAX_SAFE_INTEGER; after !== null;) after = await transact(REPACK_CHUNKS, { boatId, tripId, after })
    }
  }

  function flush () {
    clearTimeout(timer)
    timer = null
    const tracks = [...due]
    due.clear()
    return (running = running.then(() => repack(tracks)).catch(err => log.warn({ err }, 'Repacking failed')))
  }

  return {
    flush,
    schedule ({ tripId, boatId }) {
      due.set(tripId, boatId)
      timer ??= setTimeout(flush, DELAY_MS).unref()
    }
  }
}
