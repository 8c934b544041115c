/** `phone.scheduledTasks` outlives the process. `app.runScheduledTasks()` is the system choosing its moment. */
export function tasks (phone, app) {
  const scheduled = phone.scheduledTasks ??= new Map()
  const defined = new Map()

  // Both systems keep the app's timers going until its task ends: Android by a headless task.
  app.runScheduledTasks = () => {
    app.isRunningScheduledTask = true
    return Promise.all([...scheduled.keys()].map(name => defined.get(name)())).finally(() => { app.isRunningScheduledTask = false })
  }

  return {
    ExpoTasks: {
      define: (name, work) => { defined.set(name, work) },
      register: async (name, options) => { scheduled.set(name, options) },
      unregister: async name => { scheduled.delete(name) }
    }
  }
}
