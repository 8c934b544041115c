import { closeSync, openSync, readSync } from 'node:fs'

import { Refusal } from './refusal.js'

/** Exactly `length` bytes of a file, from `position`. */
export function readBytes (path, position, length) {
  const bytes = Buffer.alloc(length)
  const fd = openSync(path)
  try {
    if (readSync(fd, bytes, 0, length, position) < length) throw new Refusal('It is cut short.')
    return bytes
  } finally {
    closeSync(fd)
  }
}
