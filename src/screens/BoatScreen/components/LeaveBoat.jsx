import { useState } from 'react'
import { useSelector } from 'react-redux'

import { useMutation } from '../../../hooks/index.js'
import { leaveBoat } from '../../../store/apis/crew.js'
import { selectUser } from '../../../store/session/index.js'
import { ConfirmDialog, Row, useNotice } from '../../../ui/index.js'

export function LeaveBoat ({ boat, onLeft }) {
  const notify = useNotice()
  const user = useSelector(selectUser)
  const [leave] = useMutation(leaveBoat)
  const [isAsking, setIsAsking] = useState(false)

  async function confirm () {
    const { error } = await leave({ boatId: boat.id, userId: user.id })
    if (error) return { error }
    notify(`You left the crew of ${boat.name}`)
    onLeft()
  }

  return (
    <>
      <Row icon='exit-run' title='Leave the crew' isDanger onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={`Leave ${boat.name}?`}
          message={`You will no longer see this boat or its trips. To come back you need a new invitation from ${boat.ownerName}.`}
          confirmLabel='Leave'
          isDanger
          onConfirm={confirm}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
