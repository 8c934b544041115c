const NONE = new Set()

/** Sets by key. A set goes with its last member, so memory follows what is open. */
export class Groups {
  #sets = new Map()

  of (key) {
    return this.#sets.get(key) ?? NONE
  }

  add (key, member) {
    this.#sets.set(key, (this.#sets.get(key) ?? new Set()).add(member))
  }

  delete (key, member) {
    const set = this.#sets.get(key)
    if (set?.delete(member) && set.size === 0) this.#sets.delete(key)
  }
}
