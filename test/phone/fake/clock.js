import { setImmediate } from 'node:timers/promises'

const RealDate = Date

/** The phone's time, which passes only when a spec says so, and never while real I/O is under way. */
export class Clock {
  /** How far the phone's own clock is from the true time, which is what GPS tells. */
  errorMs = 0
  #events = []
  #pending = new Set()

  constructor (now) {
    this.now = now
  }

  get shown () {
    return this.now + this.errorMs
  }

  /** A Date class that reads this clock. */
  asDate () {
    const clock = this
    return class extends RealDate {
      constructor (...parts) { super(...parts.length > 0 ? parts : [clock.shown]) }
      static now () { return clock.shown }
    }
  }

  /** Schedules something that the system does, whatever state the app is in. Returns a function that cancels it. */
  after (delayMs, run) {
    const event = { at: this.now + Math.max(0, delayMs), run }
    this.#events.splice(this.#events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event)
    return () => { this.#events = this.#events.filter(other => other !== event) }
  }

  /** Holds time still until `promise` is settled. */
  hold (promise) {
    const held = promise.finally(() => this.#pending.delete(held))
    this.#pending.add(held)
  }

  async settle () {
    await setImmediate()
    while (this.#pending.size > 0) {
      await Promise.all(this.#pending)
      await setImmediate()
    }
  }

  /** `nextTimer` gives the app's next timer that may run, as `{at, run}`. */
  async pass (durationMs, nextTimer) {
    const end = this.now + durationMs
    for (;;) {
      await this.settle()
      const timer = nextTimer()
      const [event] = this.#events
      const next = timer && !(event?.at < timer.at) ? timer : event
      if (!next || next.at > end) break
      if (next === event) this.#events.shift()
      this.now = Math.max(this.now, next.at)
      next.run()
    }
    this.now = end
  }
}
