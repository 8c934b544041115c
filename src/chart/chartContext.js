import { createContext, useContext, useEffect, useEffectEvent } from 'react'

import { CHART_PALETTES } from '../../lib/chart/palette.js'
import { useTheme } from '../styles/index.js'

export const ChartContext = createContext(null)

/**
 * Inside a ChartView: `{ view, room, moveTo }`. `view` is `{ center, zoom, bearing, bounds }`, a few times a
 * second at most and null at first; `room` is the size in pixels that the controls leave free.
 */
export const useChart = () => useContext(ChartContext)

/** Inside a ChartView: `handler` gets each press as `{ lat, lon }`, and returns true to keep it from the others. */
export function useChartPress (handler) {
  const { pressHandlers } = useChart()
  const handle = useEffectEvent(handler)

  useEffect(() => {
    const listener = position => handle(position)
    pressHandlers.add(listener)
    return () => { pressHandlers.delete(listener) }
  }, [pressHandlers])
}

export const useChartColors = () => CHART_PALETTES[useTheme().scheme]
