import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { formatCount } from '../../../../lib/format.js'
import { exportTrip } from '../../../store/exports/index.js'
import { describeError } from '../../../tools/describeError.js'
import { Button, Dialog, Row, useNotice } from '../../../ui/index.js'

const FORMATS = {
  gpx: { icon: 'map-marker-path', title: 'GPX', detail: 'For chart plotters and navigation apps' },
  csv: { icon: 'table', title: 'CSV', detail: 'For spreadsheets' }
}

export function ExportButton ({ trip, ...button }) {
  const dispatch = useDispatch()
  const notify = useNotice()
  const [isBusy, setIsBusy] = useState(false)
  const [isChoosing, setIsChoosing] = useState(false)
  const close = () => setIsChoosing(false)

  async function save (format) {
    close()
    setIsBusy(true)
    const { error, missingCount } = await dispatch(exportTrip(trip, format))
    setIsBusy(false)
    if (error) notify(`Not exported. ${describeError(error)}`)
    if (missingCount) notify(`The file lacks ${formatCount(missingCount, 'point')} that only the server has.`)
  }

  return (
    <>
      <Button icon='tray-arrow-down' label='Export' isBusy={isBusy} onPress={() => setIsChoosing(true)} {...button} />
      {isChoosing && (
        <Dialog title='Export as' actions={[{ label: 'Cancel', onPress: close }]} onDismiss={close}>
          {Object.entries(FORMATS).map(([format, row]) => <Row key={format} {...row} onPress={() => save(format)} />)}
        </Dialog>
      )}
    </>
  )
}
