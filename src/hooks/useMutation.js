import { useCallback, useState } from 'react'
import { useDispatch } from 'react-redux'

/** `[run, { isLoading, error }]` for a mutation endpoint. `run(arg)` resolves to `{ data }` or `{ error }`. */
export function useMutation (endpoint) {
  const dispatch = useDispatch()
  const [state, setState] = useState({ isLoading: false })

  const run = useCallback(async arg => {
    setState({ isLoading: true })
    const result = await dispatch(endpoint.initiate(arg, { track: false }))
    setState({ isLoading: false, error: result.error })
    return result
  }, [dispatch, endpoint])

  return [run, state]
}
