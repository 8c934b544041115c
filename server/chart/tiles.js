import { LRUCache } from 'lru-cache'
import { Piscina } from 'piscina'

import { MINUTE_MS } from '../../lib/time.js'
import { busy } from '../http/errors.js'

const MAX_WAITING_TILES = 1000
const CACHE_BYTES = 32 * 1024 * 1024
// The worker holds the whole coastline, so a server that nobody looks at lets it go.
const WORKER_IDLE_MS = 15 * MINUTE_MS

/** Gzipped tiles, made on demand. Nothing is loaded until the first is asked for. */
export function createTiles () {
  let pool = null
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    // The key and the bookkeeping outweigh a tile of open sea.
    sizeCalculation: tile => tile.length + 256,
    ignoreFetchAbort: true,
    async fetchMethod (_key, _stale, { context: tile }) {
      pool ??= new Piscina({
        filename: new URL('./tileWorker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: WORKER_IDLE_MS
      })
      if (pool.queueSize >= MAX_WAITING_TILES) throw busy()
      return Buffer.from(await pool.run(tile))
    }
  })

  return {
    get: ({ z, x, y }) => cache.fetch(`${z}/${x}/${y}`, { context: { z, x, y } }),
    close: async () => pool?.destroy()
  }
}
