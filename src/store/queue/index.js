export { discardLocalTrip, readLocalPoints, retryUpload, takeLead } from './actions.js'
export {
  selectIsDrained, selectIsLeading, selectIsReachable, selectLocalTrips, selectRefusedCount, selectWaitingCount
} from './selectors.js'
