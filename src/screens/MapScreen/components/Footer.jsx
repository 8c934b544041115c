import { useSelector } from 'react-redux'

import { selectActiveBoat, selectBoats } from '../../../store/apis/boats.js'
import { selectPlan } from '../../../store/recording/index.js'
import { CreateBoatPrompt } from './CreateBoatPrompt.jsx'
import { RecordBar } from './RecordBar.jsx'
import { ViewerPanel } from './ViewerPanel.jsx'

/** The bottom of the chart. A running recording keeps its button, whichever boat is shown. */
export function Footer ({ onChooseBoat, onRecord }) {
  const boat = useSelector(selectActiveBoat)
  const areBoatsKnown = useSelector(selectBoats) !== undefined
  const isRecording = useSelector(selectPlan) !== null

  return (
    <>
      {!boat && !isRecording && <CreateBoatPrompt areBoatsKnown={areBoatsKnown} />}
      {boat?.role === 'viewer' && <ViewerPanel onChooseBoat={onChooseBoat} />}
      {(boat?.role === 'owner' || isRecording) && <RecordBar boat={boat} onRecord={onRecord} />}
    </>
  )
}
