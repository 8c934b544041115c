import { useState } from 'react'

import { formatCount } from '../../../lib/format.js'
import { IMPORT_LIMITS, TOO_LARGE_TO_IMPORT } from '../../../lib/gpx/limits.js'
import { pickFile } from '../../device/pickFile'
import { useMutation } from '../../hooks/index.js'
import { importTrips } from '../../store/apis/trips.js'
import { describeError } from '../../tools/describeError.js'
import { formatTripDate } from '../../tools/tripFacts.js'

const failure = error => ({ tone: 'caution', title: 'Nothing was imported', message: describeError(error) })

// The list is in order of date, so the date says where to look.
function success (trips) {
  if (trips.length === 0) return { message: 'This boat already has every track in that file.' }
  const dates = [...new Set([trips.at(-1), trips[0]].map(formatTripDate))]
  return { tone: 'ok', title: `${formatCount(trips.length, 'trip')} imported`, message: dates.join(' to ') }
}

/** `{ start, isBusy, banner }`: `start` asks for a GPX file and imports it, and `banner` has the props that tell how it goes. */
export function useImport (boatId) {
  const [upload, { isLoading }] = useMutation(importTrips)
  const [news, setNews] = useState(null)
  const tell = banner => setNews({ boatId, banner })

  async function run () {
    const file = await pickFile({ extensions: ['gpx'] })
    if (!file) return
    if (file.sizeBytes > IMPORT_LIMITS.bytes) return tell(failure({ message: TOO_LARGE_TO_IMPORT }))
    tell({ icon: 'progress-upload', message: `Importing ${file.name ?? 'the file'}…` })
    const { data, error } = await upload({ boatId, file: file.body })
    tell(error ? failure(error) : success(data))
  }

  const action = !isLoading && { label: 'OK', onPress: () => setNews(null) }
  return {
    start: () => run().catch(error => tell(failure(error))),
    isBusy: isLoading,
    banner: news && news.boatId === boatId ? { ...news.banner, action } : null
  }
}
