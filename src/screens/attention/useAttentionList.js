import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {removeDismissedItems} from '../../domain/attention';
import {SECOND_MS} from '../../domain/time';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {reportsApi} from '../../store/endpoints/reports';
import {selectDismissals} from '../../store/slices/dismissals';
import {ATTENTION_KINDS} from './attentionKinds';

const MIN_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

// A newer server can send a kind that this version has no row for.
const isKnownKind = group => group.kind in ATTENTION_KINDS;

/** `groups` is the last response without the items dismissed on this phone. */
export function useAttentionList() {
  const dismissals = useSelector(selectDismissals);
  const query = useOnlineQuery(
    reportsApi.endpoints.getAttentionList,
    undefined,
    {
      // A position becomes stale, and a start late, without a command.
      refetchKey: useCurrentTime(),
      minRefetchIntervalMs: MIN_REFETCH_INTERVAL_MS,
    },
  );
  const groups = useMemo(
    () =>
      removeDismissedItems(
        query.data?.groups.filter(isKnownKind) ?? [],
        dismissals,
      ),
    [dismissals, query.data],
  );
  return {groups, query};
}
