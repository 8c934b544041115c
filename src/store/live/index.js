export * from './selectors.js'
export { linkClosed, linkOpened, positionsReceived, statusesReceived, trackChanged } from './slice.js'
