import {baseApi} from '../baseApi';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const createQuery = url => ({query: params => ({url, params})});

const createRankingQuery = url => ({
  ...createQuery(url),
  transformResponse: ({items, totalCount}) => ({
    items: items.map((item, index) => ({...item, rank: index + 1})),
    totalCount,
  }),
});

export const reportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @returns {Schemas['Dashboard']} */
    getDashboard: build.query(createQuery('/dashboard')),
    /** @returns {Schemas['AttentionList']} */
    getAttentionList: build.query(createQuery('/attention')),
    /** @returns {Schemas['ReportSummary']} */
    getReportSummary: build.query(createQuery('/reports/summary')),
    /** @returns {Schemas['Ranking_ClientSales']} */
    getClientSales: build.query(createRankingQuery('/reports/clients')),
    /** @returns {Schemas['Ranking_ProductSales']} */
    getProductSales: build.query(createRankingQuery('/reports/products')),
    /** @returns {Schemas['Ranking_UnvisitedClient']} */
    getUnvisitedClients: build.query(
      createRankingQuery('/reports/unvisited-clients'),
    ),
  }),
});
