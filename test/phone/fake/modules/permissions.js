// What each prompt changes when the user agrees. With 'approximate', they agree to location but not to precision.
const GRANTS = {
  location: { location: 'whileInUse', isPrecise: true },
  approximate: { location: 'whileInUse', isPrecise: false },
  always: { location: 'always' },
  notifications: { hasNotifications: true }
}

const timesAsked = ({ user }, name) => user.prompts.filter(prompt => prompt === name).length

function prompt (phone, name) {
  const { user, settings } = phone
  user.prompts.push(name)
  const answer = user.grants.find(grant => grant === name || (name === 'location' && grant === 'approximate'))
  if (answer) Object.assign(settings, GRANTS[answer])
  else if (name === 'location' && !phone.canLocate) settings.location = 'denied'
}

// RNPermissionsModuleImpl.kt: a check never says "blocked", and Android stops prompting after two refusals.
function android (phone) {
  const { settings } = phone
  const stateOf = permission => ({
    ACCESS_COARSE_LOCATION: ['location', phone.canLocate],
    ACCESS_FINE_LOCATION: ['location', phone.canLocate && phone.isAllowed('ACCESS_FINE_LOCATION', settings.isPrecise)],
    ACCESS_BACKGROUND_LOCATION: ['always', phone.canLocateAlways],
    POST_NOTIFICATIONS: ['notifications', phone.isAllowed('POST_NOTIFICATIONS', settings.hasNotifications)]
  })[permission.replace('android.permission.', '')]

  const each = (permissions, statusOf) => Object.fromEntries(permissions.map(name => [name, statusOf(name)]))
  const check = permission => stateOf(permission)[1] ? 'granted' : 'denied'

  function requestMultiple (permissions) {
    const [name, isGranted] = stateOf(permissions[0])
    const isBlocked = () => timesAsked(phone, name) >= 2
    if (!isGranted && !isBlocked() && (name !== 'always' || phone.canLocate)) prompt(phone, name)
    return each(permissions, permission => check(permission) === 'denied' && isBlocked() ? 'blocked' : check(permission))
  }

  return {
    check: async permission => check(permission),
    checkMultiple: async permissions => each(permissions, check),
    request: async permission => requestMultiple([permission])[permission],
    requestMultiple: async permissions => requestMultiple(permissions),
    canScheduleExactAlarms: async () => phone.isAllowed('SCHEDULE_EXACT_ALARM', settings.hasExactAlarms)
  }
}

// RNPermissionHandlerLocation*.mm: "denied" means not asked yet, and each prompt appears once.
function ios (phone) {
  const { settings } = phone
  const nameOf = permission => permission.endsWith('ALWAYS') ? 'always' : 'location'

  function statusOf (name) {
    if ({ location: phone.canLocate, always: phone.canLocateAlways, notifications: settings.hasNotifications }[name]) return 'granted'
    return timesAsked(phone, name) > 0 || (name !== 'notifications' && settings.location === 'denied') ? 'blocked' : 'denied'
  }

  function request (name) {
    if (statusOf(name) === 'denied') prompt(phone, name)
    return statusOf(name)
  }

  return {
    check: async permission => statusOf(nameOf(permission)),
    request: async permission => request(nameOf(permission)),
    checkNotifications: async () => ({ status: statusOf('notifications') }),
    requestNotifications: async () => ({ status: request('notifications') }),
    async checkLocationAccuracy () {
      if (!phone.canLocate) throw new Error('cannot_check_location_accuracy')
      return settings.isPrecise ? 'full' : 'reduced'
    }
  }
}

export const permissions = phone => ({
  RNPermissions: {
    ...(phone.isAndroid ? android : ios)(phone),
    openSettings: async page => { phone.user.settingsPages.push(page) }
  }
})
