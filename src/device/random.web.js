// Unlike crypto.randomUUID, this also exists on plain-http origins.
export const randomBytes = count => crypto.getRandomValues(new Uint8Array(count))
