import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'refresh-offline-areas'
// Well under a day, since the system picks the moment, and the phone may then be off Wi-Fi.
const INTERVAL_MINUTES = 6 * 60

/** Must be called as the bundle loads: the system may start the app for this work alone. */
export const onWakeUp = work => defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success))

export const wakeUps = {
  // Where the system refuses, the work still gets done whenever the app is opened.
  schedule: isOn => (isOn ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK)).catch(() => {})
}
