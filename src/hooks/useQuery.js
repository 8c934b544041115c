import { skipToken } from '@reduxjs/toolkit/query'
import { useCallback, useEffect, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

/**
 * Subscribes to a query endpoint. Cached data shows at once and is refreshed on mount. When that fails,
 * `data` stays beside `error`.
 */
export function useQuery (endpoint, arg, { skip = false } = {}) {
  const dispatch = useDispatch()
  // By value, so that callers may pass an object literal.
  const argKey = JSON.stringify([arg])
  const stableArg = useMemo(() => JSON.parse(argKey)[0] ?? undefined, [argKey])
  const select = useMemo(() => endpoint.select(skip ? skipToken : stableArg), [endpoint, stableArg, skip])
  const { data, error, status, fulfilledTimeStamp } = useSelector(select)

  useEffect(() => {
    if (!skip) return dispatch(endpoint.initiate(stableArg, { forceRefetch: true })).unsubscribe
  }, [dispatch, endpoint, stableArg, skip])

  const refetch = useCallback(
    () => dispatch(endpoint.initiate(stableArg, { subscribe: false, forceRefetch: true })),
    [dispatch, endpoint, stableArg]
  )

  return {
    data,
    error,
    isLoading: !skip && data === undefined && !error,
    isFetching: status === 'pending',
    fetchedAt: fulfilledTimeStamp,
    refetch
  }
}
