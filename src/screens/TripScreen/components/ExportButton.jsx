import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { exportTrip } from '../../../store/exports/index.js'
import { describeError } from '../../../tools/describeError.js'
import { Button, useNotice } from '../../../ui/index.js'

export function ExportButton ({ trip, ...button }) {
  const dispatch = useDispatch()
  const notify = useNotice()
  const [isBusy, setIsBusy] = useState(false)

  async function save () {
    setIsBusy(true)
    const { error, missingCount } = await dispatch(exportTrip(trip))
    setIsBusy(false)
    if (error) notify(`Not exported. ${describeError(error)}`)
    if (missingCount) notify(`The file lacks ${formatCount(missingCount, 'point')} that only the server has.`)
  }

  return <Button icon='tray-arrow-down' label='Export CSV' isBusy={isBusy} onPress={save} {...button} />
}
