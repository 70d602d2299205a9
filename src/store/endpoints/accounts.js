import {baseApi} from '../baseApi';

export const accountsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLastSync: build.query({
      query: userId => ({url: `/users/${userId}/last-sync`}),
    }),
    revokeOtherSessions: build.mutation({
      query: () => ({method: 'delete', url: '/auth/other-sessions'}),
    }),
  }),
});

export const {useRevokeOtherSessionsMutation} = accountsApi;
