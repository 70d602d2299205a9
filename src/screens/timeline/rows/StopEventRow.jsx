import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {STOP_STATE_STYLES} from '../../../components/dispatches/dispatchStyles';
import {useStopFlagChips} from '../../../components/dispatches/useStopFlagChips';
import {ROUTES} from '../../../constants/routes';
import {useRecord} from '../../../hooks/useRecord';
import {selectIsStopPending} from '../../../store/selectors/dispatch';
import {TimelineRow} from './TimelineRow';

export function StopEventRow(props) {
  const stop = props.row.record;
  const {seq, dispatch} = stop;
  const {t} = useTranslation('dispatches');
  const navigation = useNavigation();
  const client = useRecord('client', stop.clientId);
  const isPending = useSelector(state =>
    selectIsStopPending(state, dispatch.id, seq),
  );
  const flagChips = useStopFlagChips(stop);
  return (
    <TimelineRow
      {...props}
      disc={STOP_STATE_STYLES[stop.state]}
      title={t(`events.${stop.state}`)}
      subtitle={[client?.name, stop.skipReason]}
      chips={flagChips}
      isPending={isPending}
      details={[
        t('stop.title', {number: seq, totalCount: dispatch.stops.length}),
      ]}
      action={{
        label: t('stop.open'),
        onPress: () =>
          navigation.navigate(ROUTES.dispatchStop, {
            dispatchId: dispatch.id,
            seq,
          }),
      }}
    />
  );
}
