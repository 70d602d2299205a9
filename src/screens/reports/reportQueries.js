import {SECOND_MS} from '../../domain/time';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {reportsApi} from '../../store/endpoints/reports';

// A large team changes several times a second, and a report is costly.
const MIN_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

const RANKING_ENDPOINTS = {
  clients: reportsApi.endpoints.getClientSales,
  products: reportsApi.endpoints.getProductSales,
  unvisitedClients: reportsApi.endpoints.getUnvisitedClients,
};

export function useSummaryQuery({from, to, previousFrom, previousTo}, userId) {
  return useOnlineQuery(
    reportsApi.endpoints.getReportSummary,
    {from, to, previousFrom, previousTo, userId},
    {minRefetchIntervalMs: MIN_REFETCH_INTERVAL_MS},
  );
}

/** @param {keyof RANKING_ENDPOINTS} name */
export function useRankingQuery(name, {from, to, userId}, {skip} = {}) {
  return useOnlineQuery(
    RANKING_ENDPOINTS[name],
    name === 'unvisitedClients' ? {userId} : {from, to, userId},
    {skip, minRefetchIntervalMs: MIN_REFETCH_INTERVAL_MS},
  );
}

/** The rankings are further down the screen, so they load after the summary. */
export function useReportQueries(period, userId) {
  const summary = useSummaryQuery(period, userId);
  const filter = {...period, userId};
  const options = {skip: !summary.data};
  const queries = {
    summary,
    clients: useRankingQuery('clients', filter, options),
    products: useRankingQuery('products', filter, options),
    unvisitedClients: useRankingQuery('unvisitedClients', filter, options),
  };
  const refresh = () =>
    Promise.all(Object.values(queries).map(query => query.refresh()));
  return {queries, refresh};
}
