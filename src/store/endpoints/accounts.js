import {baseApi} from '../baseApi';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const accountsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {Schemas['LastSync']} */
    getLastSync: build.query({
      query: userId => ({url: `/users/${userId}/last-sync`}),
    }),
    revokeOtherSessions: build.mutation({
      query: () => ({method: 'delete', url: '/auth/other-sessions'}),
    }),
  }),
});

export const {useRevokeOtherSessionsMutation} = accountsApi;
