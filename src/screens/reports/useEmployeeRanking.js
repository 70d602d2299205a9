import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {METRIC_GETTERS, rankUsers} from '../../domain/reports';
import {selectUsers} from '../../store/selectors/user';

/** `entries` is empty while `report` is undefined. */
export function useEmployeeRanking(report, initialMetric) {
  const users = useSelector(selectUsers);
  const [metric, setMetric] = useState(
    Object.keys(METRIC_GETTERS).includes(initialMetric)
      ? initialMetric
      : 'netSales',
  );
  const entries = useMemo(
    () => rankUsers(users, report?.totalsByUserId ?? {}, metric),
    [metric, report, users],
  );
  return {entries, metric, setMetric};
}
