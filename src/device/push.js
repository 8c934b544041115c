// The PushChannel that needs no vendor: messages come from inside the app and show as local notifications.
export function createLocalPush (notifications) {
  const listeners = new Set()
  return {
    register: async () => 'local',

    onMessage (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    async emit (message) {
      listeners.forEach(listener => listener(message))
      await notifications.show({ ...message, isAudible: true })
    }
  }
}
