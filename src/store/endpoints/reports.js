import {baseApi} from '../baseApi';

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
    getDashboard: build.query(createQuery('/dashboard')),
    getAttentionList: build.query(createQuery('/attention')),
    getReportSummary: build.query(createQuery('/reports/summary')),
    getClientSales: build.query(createRankingQuery('/reports/clients')),
    getProductSales: build.query(createRankingQuery('/reports/products')),
    getUnvisitedClients: build.query(
      createRankingQuery('/reports/unvisited-clients'),
    ),
  }),
});
