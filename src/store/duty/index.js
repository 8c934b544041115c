export { selectAlarmRisks, selectAlarmWarnings } from './alarmWarnings.js'
export { selectIsOnDuty } from './selectors.js'
