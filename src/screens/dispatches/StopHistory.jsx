import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {HistoryRow, ListCard, ListRow} from '../../components';
import {STOP_STATE_STYLES} from '../../components/dispatches/dispatchStyles';
import {selectIsStopPending} from '../../store/selectors/dispatch';

export function StopHistory({dispatchId, stop}) {
  const {t} = useTranslation('dispatches');
  const isPending = useSelector(state =>
    selectIsStopPending(state, dispatchId, stop.seq),
  );
  const getRowProps = state => ({
    ...STOP_STATE_STYLES[state],
    title: t(`states.${state}`),
    isPending: isPending && state === stop.state,
  });

  return (
    <ListCard>
      {stop.state === 'pending' && <ListRow {...getRowProps('pending')} />}
      {stop.arrivedAt && (
        <HistoryRow {...getRowProps('arrived')} occurredAt={stop.arrivedAt} />
      )}
      {stop.deliveredAt && (
        <HistoryRow
          {...getRowProps('delivered')}
          occurredAt={stop.deliveredAt}
        />
      )}
      {stop.skippedAt && (
        <HistoryRow
          {...getRowProps('skipped')}
          occurredAt={stop.skippedAt}
          text={stop.skipReason}
        />
      )}
    </ListCard>
  );
}
