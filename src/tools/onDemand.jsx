import { useEffect, useState } from 'react'
import { useErrorBoundary } from 'react-error-boundary'

/**
 * `{ Component, preload }` for the default export of a module that `load` imports. It stands in for `lazy`, whose
 * fallback React holds for 300 ms however soon the code is there. A failed load goes to the nearest ErrorBoundary.
 */
export function onDemand (load, placeholder = null) {
  let loaded = null
  const fetchModule = async () => (loaded = await load())

  function Component (props) {
    const { showBoundary } = useErrorBoundary()
    const [module, setModule] = useState(loaded)
    useEffect(() => { if (!module) fetchModule().then(setModule, showBoundary) }, [module, showBoundary])
    return module ? <module.default {...props} /> : placeholder
  }

  // A failure is met again, and shown, when the component is rendered.
  return { Component, preload: () => fetchModule().catch(() => {}) }
}
