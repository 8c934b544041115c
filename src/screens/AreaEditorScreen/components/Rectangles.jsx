import { useMemo } from 'react'

import { LEVELS } from '../../../../lib/chart/style.js'
import { ChartSource, useChartColors } from '../../../chart/index.js'

const IS_DRAFT = ['get', 'isDraft']

const toFeature = ([w, s, e, n], isDraft) => ({
  type: 'Feature',
  properties: { isDraft },
  geometry: { type: 'Polygon', coordinates: [[[w, s], [e, s], [e, n], [w, n], [w, s]]] }
})

/** The area being drawn, and more faintly the saved ones. */
export function Rectangles ({ areas, draft }) {
  const { ink } = useChartColors()
  const data = useMemo(() => ({
    type: 'FeatureCollection',
    features: [...areas.map(({ bbox }) => toFeature(bbox, false)), ...draft ? [toFeature(draft, true)] : []]
  }), [areas, draft])
  const layers = useMemo(() => [
    { id: 'fill', type: 'fill', paint: { 'fill-color': ink, 'fill-opacity': ['case', IS_DRAFT, 0.12, 0.05] } },
    { id: 'edge', type: 'line', paint: { 'line-color': ink, 'line-width': ['case', IS_DRAFT, 2.5, 0.75] } }
  ], [ink])

  return <ChartSource id='areas' data={data} layers={layers} level={LEVELS.lines} />
}
