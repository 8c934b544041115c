import dayjs from 'dayjs'

/** Trips, newest first, as list entries: `{ key, trip }`, under one `{ key, month, count, distanceNm }` for each month. */
export function toLogbook (trips) {
  const entries = []
  let heading
  for (const trip of trips) {
    const start = new Date(trip.startAt)
    const key = `${start.getFullYear()}-${start.getMonth()}`
    if (heading?.key !== key) entries.push(heading = { key, month: dayjs(start).format('MMMM YYYY'), count: 0, distanceNm: 0 })
    heading.count++
    heading.distanceNm += trip.distanceNm
    entries.push({ key: trip.id, trip })
  }
  return entries
}
