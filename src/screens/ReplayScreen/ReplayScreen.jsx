import { TripReplay } from '../../replay/index.js'
import { TripFrame } from '../TripScreen/components/TripFrame.jsx'

export default function ReplayScreen ({ route: { params: { tripId } } }) {
  return <TripFrame tripId={tripId}>{(trip, boat) => <TripReplay trip={trip} boatName={boat?.name ?? 'The boat'} />}</TripFrame>
}
