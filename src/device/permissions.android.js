import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { Linking } from 'react-native'
import {
  canScheduleExactAlarms, checkMultiple, checkNotifications, openSettings, PERMISSIONS, request, requestMultiple,
  requestNotifications, RESULTS
} from 'react-native-permissions'

const {
  ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE, ACCESS_BACKGROUND_LOCATION: BACKGROUND
} = PERMISSIONS.ANDROID

// Android tells "never asked" from "refused for good" only in its answer to a prompt, so answers are kept.
const answers = createAsyncStorage('permission-answers')
const lastAnswer = name => answers.getItem(name).catch(() => null)

async function ask (name, prompt, settingsPage) {
  const wasBlocked = await lastAnswer(name) === RESULTS.BLOCKED
  const answer = await prompt()
  await answers.setItem(name, answer).catch(() => {})
  if (wasBlocked && answer === RESULTS.BLOCKED) await openSettings(settingsPage)
}

async function checkLocation () {
  const status = await checkMultiple([FINE, COARSE, BACKGROUND])
  const isPrecise = status[FINE] === RESULTS.GRANTED
  if (!isPrecise && status[COARSE] !== RESULTS.GRANTED) {
    const wasRefused = [RESULTS.DENIED, RESULTS.BLOCKED].includes(await lastAnswer('location'))
    return { location: wasRefused ? 'denied' : 'unasked', isPrecise: null }
  }
  // Before Android 10 the background permission is "unavailable", because it is not needed.
  return { location: status[BACKGROUND] === RESULTS.DENIED ? 'whileInUse' : 'always', isPrecise }
}

// Android 12 ignores a request for the precise permission without the approximate one.
const askLocation = () => ask('location', async () => (await requestMultiple([FINE, COARSE]))[FINE])

const hasNotifications = async () => (await checkNotifications()).status === RESULTS.GRANTED

// With the permission given, what is left to put right is a channel, which only Settings can do.
const askNotifications = async () => await hasNotifications()
  ? openSettings('notifications')
  : ask('notifications', async () => (await requestNotifications()).status, 'notifications')

export const permissions = {
  checkLocation,
  hasNotifications,
  hasExactAlarms: canScheduleExactAlarms,
  steps: {
    location: askLocation,
    precise: askLocation,
    always: () => ask('always', () => request(BACKGROUND)),
    notifications: askNotifications,
    exactAlarms: () => openSettings('alarms'),
    locationOn: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
    powerSaver: () => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS'),
    // The app's own page has "Battery: Unrestricted". The system's list of exempt apps hides the app at first.
    battery: () => openSettings()
  }
}
