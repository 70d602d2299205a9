import {baseApi} from '../baseApi';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const teamPositionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {Schemas['TeamPositions']} */
    getTeamPositions: build.query({query: () => ({url: '/team/positions'})}),
  }),
});
