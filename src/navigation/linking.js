import { getPathFromState, getStateFromPath } from '@react-navigation/native'

import { SCREENS } from './screens.js'

const screenNamed = wanted => SCREENS.find(({ name }) => name === wanted)

function routesBeneath (name) {
  const { access, parent = 'Map' } = screenNamed(name)
  return access !== 'account' || name === 'Map' ? [] : [...routesBeneath(parent), { name: parent }]
}

export const linking = {
  prefixes: ['btr://'],
  config: { screens: Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])) },

  // An address opens the whole stack, so that Back leads where it would have without the reload.
  getStateFromPath (path, options) {
    const { name, params } = getStateFromPath(path, options)?.routes[0] ?? {}
    return name && { routes: [...routesBeneath(name), { name, params }] }
  },

  getPathFromState: (state, options) => getPathFromState(state, options).replace(/^\/app(?=$|\?)/, '/app/')
}
