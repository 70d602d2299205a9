import {baseApi} from '../baseApi';

export const teamPositionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTeamPositions: build.query({query: () => ({url: '/team/positions'})}),
  }),
});
