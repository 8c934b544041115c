export * from './actions.js'
export * from './selectors.js'
export { syncWanted } from './slice.js'
