export const selectServerUrl = state => state.session.serverUrl
export const selectUser = state => state.session.user
export const selectAccessToken = state => state.session.tokens?.accessToken ?? null
export const selectIsSignedIn = state => state.session.tokens !== null
export const selectIsSessionExpired = ({ session }) => session.user !== null && session.tokens === null

/** Names whose points and cached data these are: one user on one server. It outlasts an expired sign-in. */
export const selectAccount = ({ session }) => session.user && `${session.user.id}@${session.serverUrl}`
