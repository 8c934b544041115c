export { useMutation } from './useMutation.js'
export { useNow } from './useNow.js'
export { useQuery } from './useQuery.js'
