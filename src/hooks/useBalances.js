import {useSelector} from 'react-redux';
import {salesApi} from '../store/endpoints/sales';
import {
  selectClientBalance,
  selectUpdatableSnapshot,
} from '../store/selectors/balance';
import {useOnlineQuery} from './useOnlineQuery';
import {useActiveWorkDay} from './useWorkDay';

const {downloadBalances, downloadClientBalance} = salesApi.endpoints;

/** Returns a client's stored `balance`, and keeps it current while online. */
export function useClientBalance(clientId) {
  const balance = useSelector(state => selectClientBalance(state, clientId));
  const {isLoading} = useOnlineQuery(downloadClientBalance, clientId);
  return {balance, isLoading};
}

/** Updates all balances after each initial download and Start Day, for use offline. */
export function useBalancePrefetch() {
  const snapshot = useSelector(selectUpdatableSnapshot);
  const workDay = useActiveWorkDay();
  const isCurrent = snapshot?.version >= (workDay?.version ?? 0);
  useOnlineQuery(downloadBalances, {}, {skip: isCurrent});
}
