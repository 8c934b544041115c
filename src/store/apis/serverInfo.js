import { serverApi } from './serverApi.js'

export const { endpoints: { getServerInfo } } = serverApi.injectEndpoints({
  endpoints: build => ({
    getServerInfo: build.query({ query: serverUrl => ({ isPublic: true, serverUrl, path: '/server' }) })
  })
})
