import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconDisc, ListRow, StatusChip} from '../../components';
import {STOP_STATE_STYLES} from '../../components/dispatches/dispatchStyles';
import {useStopFlagChips} from '../../components/dispatches/useStopFlagChips';
import {ROUTES} from '../../constants/routes';
import {getLastMarkedAt} from '../../domain/dispatches';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {selectIsStopPending} from '../../store/selectors/dispatch';

/**
 * Takes the stop's fields as props. A pull replaces every stop object, and `memo`
 * then still skips the rows whose values are unchanged.
 */
export const StopRow = memo(({dispatchId, isNext, ...stop}) => {
  const {t} = useTranslation('dispatches');
  const {formatRecentTime} = useFormatters();
  const navigation = useNavigation();
  const client = useRecord('client', stop.clientId);
  const {seq, state} = stop;
  const isPending = useSelector(rootState =>
    selectIsStopPending(rootState, dispatchId, seq),
  );
  const flagChips = useStopFlagChips(stop);
  const markedAt = getLastMarkedAt(stop);
  const tone = isNext ? 'info' : STOP_STATE_STYLES[state].tone;
  const details = markedAt
    ? [formatRecentTime(markedAt), stop.skipReason]
    : [client?.addressLine];

  return (
    <ListRow
      leading={<IconDisc text={seq} tone={tone} />}
      title={client?.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        (markedAt || isNext) && (
          <StatusChip
            tone={tone}
            label={t(markedAt ? `states.${state}` : 'next.label')}
          />
        )
      }
      chips={flagChips}
      isPending={isPending}
      onPress={() =>
        navigation.navigate(ROUTES.dispatchStop, {dispatchId, seq})
      }
    />
  );
});
