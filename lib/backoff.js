import { SECOND_MS } from './time.js'

/** The wait after the nth failure in a row. It is jittered, so that a fleet does not retry in step. */
export function backoffMs (failures, maxMs = 30 * SECOND_MS) {
  return Math.min(maxMs, SECOND_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2)
}

export const sleep = ms => new Promise(resolve => setTimeout(resolve, ms))
