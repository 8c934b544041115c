import { createContext, useContext } from 'react'

import { CHART_PALETTES } from '../../lib/chart/palette.js'
import { useTheme } from '../styles/index.js'

export const ChartContext = createContext(null)

/**
 * Inside a ChartView: `{ view, room, moveTo }`. `view` is `{ center, zoom, bearing, bounds }`, a few times a
 * second at most and null at first; `room` is the size in pixels that the controls leave free.
 */
export const useChart = () => useContext(ChartContext)

export const useChartColors = () => CHART_PALETTES[useTheme().scheme]
