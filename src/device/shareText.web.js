export const canShareText = 'share' in navigator

export async function shareText ({ title, url }) {
  try {
    await navigator.share({ title, url })
  } catch (error) {
    const wasDismissed = error.name === 'AbortError'
    if (!wasDismissed) throw error
  }
}
