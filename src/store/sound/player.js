import { SECOND_MS } from '../../../lib/time.js'
import { selectHasAlarmDuty } from '../duty/selectors.js'
import { ticked } from '../time/index.js'
import { muteFound, playOnce, selectIsMute, selectRinging } from './index.js'

const RETRY_MS = SECOND_MS

/** Gives the one speaker to each alarm in turn, so that none can drown or stop another. */
export function startPlayer ({ device: { sound }, dispatch, getState, listen, watch }) {
  const waiting = new Set()
  let playing = null
  let lastRung = null
  let retry

  const noteMute = isMute => isMute !== selectIsMute(getState()) && dispatch(muteFound(isMute))

  function takeNext () {
    const [name] = waiting
    if (waiting.delete(name)) return { name }
    const ringing = selectRinging(getState())
    lastRung = ringing[(ringing.indexOf(lastRung) + 1) % ringing.length]
    return lastRung && { name: lastRung, isRinging: true }
  }

  // Each sound starts from the end of the last, which needs no timer.
  async function playOn () {
    clearTimeout(retry)
    if (playing || !(playing = takeNext())) return
    const current = playing
    const wasHeard = await sound.play(current.name).catch(() => false)
    if (playing !== current) return
    playing = null
    noteMute(!wasHeard)
    if (wasHeard) playOn()
    else retry = setTimeout(playOn, RETRY_MS)
  }

  function stop () {
    clearTimeout(retry)
    if (playing) sound.stop()
    playing = null
  }

  listen(playOnce, ({ payload: name }) => {
    waiting.add(name)
    playOn()
  })

  watch(selectRinging, ringing => {
    if (playing?.isRinging && !ringing.includes(playing.name)) stop()
    playOn()
  })

  const prepare = async () => selectHasAlarmDuty(getState()) && !playing && noteMute(!await sound.prepare())
  watch(selectHasAlarmDuty, prepare)
  listen(ticked, () => Promise.all([playOn(), prepare()]))

  return stop
}
