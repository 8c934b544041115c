import { ErrorBoundary } from 'react-error-boundary'

import { onDemand } from '../../tools/onDemand.jsx'
import { NoChart } from './NoChart.jsx'

// MapLibre is a third of the portal, so a screen shows its words and figures while that is still on its way.
const { Component: MapLibreSurface, preload } = onDemand(() => import('./MapLibreSurface.web.jsx'))
preload()

const REASON = 'The map needs a browser with WebGL, and a connection when the page loads.'

export function MapSurface (props) {
  return (
    <ErrorBoundary fallback={<NoChart reason={REASON} inset={props.inset} />}>
      <MapLibreSurface {...props} />
    </ErrorBoundary>
  )
}
