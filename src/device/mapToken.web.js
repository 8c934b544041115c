// The portal draws with MapLibre, which needs no token.
export const MAPBOX_TOKEN = null
