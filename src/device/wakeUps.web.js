// A browser does not wake a closed page.
export const wakeUps = { schedule () {} }
