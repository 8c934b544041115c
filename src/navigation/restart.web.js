// A browser remembers that a script failed to load, so only a fresh page can try again.
export const restart = () => location.reload()
