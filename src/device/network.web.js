export const network = {
  // Few browsers tell what kind of network they have. The others are taken to be on Wi-Fi.
  isOnWifi: async () => navigator.onLine && navigator.connection?.type !== 'cellular' && !navigator.connection?.saveData,

  watch (serverUrl, onChange) {
    const report = () => onChange(navigator.onLine)
    window.addEventListener('online', report)
    window.addEventListener('offline', report)
    return () => {
      window.removeEventListener('online', report)
      window.removeEventListener('offline', report)
    }
  }
}
