import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { changeRecording, stopRecording } from '../../../store/recording/index.js'
import { setActiveBoat } from '../../../store/settings/index.js'
import { Button, ConfirmDialog, Divider, Row, Sheet } from '../../../ui/index.js'
import { RecordChoices } from './RecordChoices.jsx'

/** Changes or stops the running recording. */
export function RecordingSheet ({ plan, onDismiss }) {
  const navigation = useNavigation()
  const dispatch = useDispatch()
  const [isAsking, setIsAsking] = useState(false)

  function openTrip () {
    onDismiss()
    dispatch(setActiveBoat(plan.boatId))
    navigation.navigate('Trip', { tripId: plan.tripId })
  }

  if (isAsking) {
    return (
      <ConfirmDialog
        title='Stop recording?'
        message={plan.tripId
          ? 'The trip is saved, and the crew sees that you have stopped.'
          : 'No new trip will start when the boat moves.'}
        confirmLabel='Stop'
        cancelLabel='Keep recording'
        onConfirm={() => dispatch(stopRecording())}
        onDismiss={onDismiss}
      />
    )
  }

  return (
    <Sheet
      title='Recording'
      footer={<Button kind='main' icon='stop' label='Stop recording' onPress={() => setIsAsking(true)} />}
      onDismiss={onDismiss}
    >
      <RecordChoices value={plan} onChange={changes => dispatch(changeRecording(changes))} />
      {!!plan.tripId && (
        <>
          <Divider />
          <Row icon='notebook-outline' title='This trip' detail='Its figures, and a note for the crew.' isLink onPress={openTrip} />
        </>
      )}
    </Sheet>
  )
}
