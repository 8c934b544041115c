const MAX_MB = 250

/** What one imported file may hold. A week at a point a second, with every instrument, takes about 160 MB. */
export const IMPORT_LIMITS = { bytes: MAX_MB * 1_000_000, tracks: 5000, pointsPerTrack: 2_000_000 }

export const TOO_LARGE_TO_IMPORT = `The file is larger than ${MAX_MB} MB. Split it, and import the parts.`
