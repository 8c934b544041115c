export const battery = {
  async read () {
    const state = await navigator.getBattery?.().catch(() => null)
    // A computer without a battery reports one that is full and plugged in.
    if (!state || (state.charging && state.level === 1)) return null
    return { percent: Math.round(state.level * 100), isCharging: state.charging }
  }
}
