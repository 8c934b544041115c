export * from './selectors.js'
export { fixReceived, wantLocation } from './slice.js'
