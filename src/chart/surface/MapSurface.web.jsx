import { lazy, Suspense } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { NoChart } from './NoChart.jsx'

// MapLibre is a third of the portal, and the sign-in page has no use for it.
const MapLibreSurface = lazy(() => import('./MapLibreSurface.web.jsx'))

const REASON = 'The map needs a browser with WebGL, and a connection when the page loads.'

export function MapSurface (props) {
  return (
    <ErrorBoundary fallback={<NoChart reason={REASON} inset={props.inset} />}>
      <Suspense><MapLibreSurface {...props} /></Suspense>
    </ErrorBoundary>
  )
}
