import { MINUTE_MS, SECOND_MS } from '../time.js'
import { MODES } from '../track/point.js'
import { withLegs } from './moment.js'

export const SPEEDS = [1, 2, 5, 10, 30, 60]
export const WINDOW_MS = 15 * MINUTE_MS
const OPENING_SPEED = 10
const FRAME_MS = 50
// A leg longer than `staleMs` is a gap, so with this margin a window holds both ends of every leg that it sails.
const MARGIN_MS = MODES.normal.staleMs + 30 * SECOND_MS

/**
 * The clock of a replay from `fromMs` to `toMs`, and the points around it. It holds three windows of time at most, and
 * waits for the one that it is in. Each of `readers`, one a boat, takes `{ from, to }` and resolves to `{ data }`,
 * the points, or to `{ error }`.
 *
 * Its state is `{ atMs, speed, isPlaying, windows, error }`. `windows` has each boat's points for `momentAt`, and is
 * null while they load. It runs only while something is subscribed.
 */
export function createPlayer ({ fromMs, toMs, readers }) {
  const listeners = new Set()
  const loaded = new Map()
  let state = { atMs: fromMs, speed: OPENING_SPEED, isPlaying: true, windows: null, error: null }
  let isLoading = false
  let failedIndex = null
  let timer = null

  const indexOf = atMs => Math.floor((atMs - fromMs) / WINDOW_MS)

  function wantedIndex () {
    const index = indexOf(state.atMs)
    if (!loaded.has(index)) return index
    const next = index + 1
    return state.isPlaying && next <= indexOf(toMs) && next !== failedIndex && !loaded.has(next) ? next : null
  }

  // One window at a time, so that a drag along the scrubber asks only for where it has got to.
  async function load (index) {
    isLoading = true
    const startMs = fromMs + index * WINDOW_MS
    const replies = await Promise.all(readers.map(read => read({ from: startMs - MARGIN_MS, to: startMs + WINDOW_MS + MARGIN_MS })))
    isLoading = false

    const error = replies.find(reply => reply.error)?.error
    if (error) failedIndex = index
    else loaded.set(index, replies.map(({ data }) => withLegs(data)))
    update(error && index === indexOf(state.atMs) ? { error } : {})
  }

  function advance (elapsedMs) {
    timer = null
    // After a stall the replay goes on from where it was.
    const atMs = Math.min(toMs, state.atMs + Math.min(SECOND_MS, Math.max(0, elapsedMs)) * state.speed)
    update({ atMs, isPlaying: atMs < toMs })
  }

  function run () {
    const isWatched = listeners.size > 0
    const wanted = isWatched && !isLoading && !state.error ? wantedIndex() : null
    if (wanted !== null) load(wanted)

    if (isWatched && state.isPlaying && state.windows) {
      const startedAt = Date.now()
      timer ??= setTimeout(() => advance(Date.now() - startedAt), FRAME_MS)
    } else {
      clearTimeout(timer)
      timer = null
    }
  }

  function update (changes) {
    const index = indexOf(changes.atMs ?? state.atMs)
    for (const held of loaded.keys()) if (Math.abs(held - index) > 1) loaded.delete(held)
    state = { ...state, ...changes, windows: loaded.get(index) ?? null }
    run()
    listeners.forEach(listener => listener())
  }

  return {
    fromMs,
    toMs,
    getState: () => state,
    subscribe (listener) {
      listeners.add(listener)
      run()
      return () => {
        listeners.delete(listener)
        run()
      }
    },
    /** At the end, it starts again. */
    play: () => update({ isPlaying: true, error: null, atMs: state.atMs < toMs ? state.atMs : fromMs }),
    pause: () => update({ isPlaying: false }),
    seek: atMs => update({ atMs: Math.min(toMs, Math.max(fromMs, atMs)), error: null }),
    setSpeed: speed => update({ speed }),
    retry: () => update({ error: null })
  }
}
