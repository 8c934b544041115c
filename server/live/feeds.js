import { Feed } from './feed.js'
import { Groups } from './groups.js'

/** The feeds of this process, found by boat. A feed lives for as long as it has viewers. */
export class Feeds {
  #byKey = new Map()
  #byBoat = new Groups()
  #onError

  constructor (onError) {
    this.#onError = onError
  }

  isWatched (boatId) {
    return this.#byBoat.of(boatId).size > 0
  }

  publish (boatId, message) {
    for (const feed of this.#byBoat.of(boatId)) feed.publish(message)
  }

  /** Sends the boat's status again. */
  refresh (boatId) {
    for (const feed of this.#byBoat.of(boatId)) feed.refresh(boatId)
  }

  /** Adds `viewer` to the feed called `key`, made from `boatIds` and `source` if need be. Returns how to leave it. */
  join (viewer, key, boatIds, source) {
    const feed = this.#byKey.get(key) ?? this.#open(key, boatIds, source)
    feed.join(viewer)
    return () => {
      feed.leave(viewer)
      if (!feed.isEmpty || this.#byKey.get(key) !== feed) return
      this.#byKey.delete(key)
      for (const boatId of boatIds) this.#byBoat.delete(boatId, feed)
    }
  }

  #open (key, boatIds, source) {
    const feed = new Feed(boatIds, source, this.#onError)
    this.#byKey.set(key, feed)
    for (const boatId of boatIds) this.#byBoat.add(boatId, feed)
    return feed
  }
}
