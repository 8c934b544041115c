import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { chartStyle } from '../../lib/chart/style.js'
import { useQuery } from '../hooks/index.js'
import { getChartSources, selectChartImports, selectLayerChoices } from '../store/layers/index.js'
import { useTheme } from '../styles/index.js'

/** `{ mapStyle, revision, sources }`: the style for the theme and the chosen layers, and what that server has imported. */
export function useChartStyle (serverUrl) {
  const { scheme } = useTheme()
  const choices = useSelector(selectLayerChoices)
  const { revision, sources } = useSelector(state => selectChartImports(state, serverUrl))
  useQuery(getChartSources, serverUrl)

  const mapStyle = useMemo(
    () => chartStyle(serverUrl, scheme, { hidden: Object.keys(choices).filter(name => !choices[name]) }),
    [serverUrl, scheme, choices]
  )
  return { mapStyle, revision, sources }
}
