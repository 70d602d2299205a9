import {useBalancePrefetch} from '../../hooks/useBalances';

/** Is a component of its own, so that the query's updates don't render Home. */
export function BalancePrefetch() {
  useBalancePrefetch();
  return null;
}
