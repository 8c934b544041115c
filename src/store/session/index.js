export { signIn, signOut, signUp } from './actions.js'
export * from './selectors.js'
