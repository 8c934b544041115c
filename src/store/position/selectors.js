/** This device's newest good fix `{point, accuracyM, receivedAt}`, or null. Its age goes by `receivedAt`. */
export const selectFix = state => state.position.fix

/** This device's newest point, also from before a restart, or null. */
export const selectLastKnownPosition = ({ position }) => position.fix?.point ?? position.lastKnown

export const selectIsLocationDenied = state => state.position.error === 'denied'

/** How long the location watch has gone without a good fix. */
export const selectSilenceMs = state => state.position.silenceMs
