import { serverApi } from './serverApi.js'

export const {
  endpoints: { listDevices, createDevice, revokeDevice }
} = serverApi.enhanceEndpoints({ addTagTypes: ['Devices'] }).injectEndpoints({
  endpoints: build => ({
    listDevices: build.query({ query: boatId => ({ path: `/boats/${boatId}/devices` }), providesTags: ['Devices'] }),
    createDevice: build.mutation({
      query: ({ boatId, name }) => ({ method: 'POST', path: `/boats/${boatId}/devices`, body: { name } }),
      invalidatesTags: ['Devices']
    }),
    revokeDevice: build.mutation({
      query: ({ boatId, id }) => ({ method: 'DELETE', path: `/boats/${boatId}/devices/${id}` }),
      invalidatesTags: ['Devices']
    })
  })
})
