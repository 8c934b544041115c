export { TripReplay } from './TripReplay.jsx'
