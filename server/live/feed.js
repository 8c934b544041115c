import { sleep } from '../../lib/backoff.js'
import { CLOSE } from '../../lib/live.js'
import { toPacket } from './viewer.js'

// Jobs wait only behind a status that is being read, so this many mean that the database is stuck.
const MAX_WAITING_JOBS = 10_000

// Writing costs the same for one position as for many. So a feed whose audience takes a while to write to rests
// for twice as long, and what comes meanwhile shares the next frame. A small or a quiet feed never waits.
const REST = { fromMs: 2, factor: 2, mostMs: 30 }

/**
 * The viewers who get the same bytes: accounts that see the same boats, or the holders of one link.
 * Jobs run one at a time, so a status that takes a while to read never overtakes a newer position.
 *
 * `source` is `{ statuses(boatIds), show(message) -> messages }`, either of which may be async.
 */
export class Feed {
  #viewers = new Set()
  #joining = new Set()
  #jobs = []
  #isRunning = false
  #boatIds
  #source
  #onError

  constructor (boatIds, source, onError) {
    this.#boatIds = boatIds
    this.#source = source
    this.#onError = onError
  }

  get isEmpty () {
    return this.#viewers.size + this.#joining.size === 0
  }

  /** The viewer first gets the status of every boat, then whatever happened since. */
  join (viewer) {
    this.#joining.add(viewer)
    this.#push({ type: 'join' })
  }

  leave (viewer) {
    this.#viewers.delete(viewer)
    this.#joining.delete(viewer)
  }

  /** Takes a `positions` or `track` message. The positions of one turn of the event loop leave as one frame. */
  publish (message) {
    const last = this.#jobs.at(-1)
    if (message.type !== 'positions') this.#push(message)
    else if (last?.type === 'positions') last.positions.push(...message.positions)
    else this.#push({ type: 'positions', positions: [...message.positions] })
  }

  refresh (boatId) {
    const last = this.#jobs.at(-1)
    if (last?.type !== 'refresh' || last.boatId !== boatId) this.#push({ type: 'refresh', boatId })
  }

  close (code, reason) {
    for (const viewer of [...this.#viewers, ...this.#joining]) viewer.close(code, reason)
    this.#viewers.clear()
    this.#joining.clear()
    this.#jobs = []
  }

  #push (job) {
    if (this.#jobs.length >= MAX_WAITING_JOBS) return this.close(CLOSE.tryLater, 'The server is overloaded.')
    this.#jobs.push(job)
    if (this.#isRunning) return
    this.#isRunning = true
    setImmediate(() => this.#run())
  }

  async #run () {
    try {
      while (this.#jobs.length > 0) await this.#do(this.#jobs.shift())
    } catch (error) {
      // A viewer that reconnects fills what it missed; one that stayed would never know.
      this.#onError(error)
      this.close(CLOSE.tryLater, 'The server failed.')
    }
    this.#isRunning = false
  }

  async #do (job) {
    if (job.type === 'join') return this.#welcome()
    if (this.#viewers.size === 0) return
    const messages = job.type === 'refresh'
      ? [{ type: 'status', boats: await this.#source.statuses([job.boatId]) }]
      : await this.#source.show(job)
    const startMs = performance.now()
    for (const packet of messages.map(toPacket)) {
      for (const viewer of this.#viewers) viewer.send(packet)
    }
    const spentMs = performance.now() - startMs
    if (spentMs >= REST.fromMs) await sleep(Math.min(REST.mostMs, REST.factor * spentMs))
  }

  // One read serves all who came meanwhile, which is everyone after a restart.
  async #welcome () {
    if (this.#joining.size === 0) return
    const newcomers = [...this.#joining]
    const packet = toPacket({ type: 'status', isComplete: true, boats: await this.#source.statuses(this.#boatIds) })
    for (const viewer of newcomers) {
      if (!this.#joining.delete(viewer)) continue
      viewer.send(packet)
      this.#viewers.add(viewer)
    }
  }
}
