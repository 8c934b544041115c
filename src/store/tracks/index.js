export { viewTrack } from './actions.js'
export { selectTrack, trackClosed, trackOpened } from './slice.js'
