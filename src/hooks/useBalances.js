import {useSelector} from 'react-redux';
import {salesApi} from '../store/endpoints/sales';
import {
  selectClientBalance,
  selectCompanySnapshot,
} from '../store/selectors/balance';
import {useOnlineQuery} from './useOnlineQuery';
import {useActiveWorkDay} from './useWorkDay';

const {downloadBalances} = salesApi.endpoints;

/** Returns a client's stored `balance`, and keeps it current while online. */
export function useClientBalance(clientId) {
  const balance = useSelector(state => selectClientBalance(state, clientId));
  const {isLoading} = useOnlineQuery(downloadBalances, {clientId});
  return {balance, isLoading};
}

/** Downloads all balances after sign-in and after each Start Day, for use offline. */
export function useBalancePrefetch() {
  const snapshot = useSelector(selectCompanySnapshot);
  const workDay = useActiveWorkDay();
  const isCurrent = snapshot?.version >= (workDay?.version ?? 0);
  useOnlineQuery(downloadBalances, {}, {skip: isCurrent});
}
