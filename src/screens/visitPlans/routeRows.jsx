import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../components';
import {NumberedClientRow} from '../../components/stops/NumberedClientRow';
import {ROUTES} from '../../constants/routes';
import {isVisitOpen} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

/** Opens the check-in on duty, and otherwise the client's page. */
export function RemainingStopRow({clientId, number, position, isOnDuty}) {
  const navigation = useNavigation();
  const client = useRecord('client', clientId);
  const routeName = isOnDuty ? ROUTES.checkIn : ROUTES.clientDetail;
  return (
    client && (
      <NumberedClientRow
        client={client}
        number={number}
        position={position}
        onPress={() => navigation.navigate(routeName, {clientId})}
      />
    )
  );
}

export function VisitedStopRow({visit, number}) {
  const {t} = useTranslation('visitPlans');
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const client = useRecord('client', visit.clientId);
  const chip = isVisitOpen(visit)
    ? {tone: 'info', label: t('route.inVisit')}
    : {tone: 'success', label: t('route.visited')};
  return (
    client && (
      <NumberedClientRow
        client={client}
        number={number}
        tone={chip.tone}
        subtitle={t('route.checkedIn', {time: formatTime(visit.checkInAt)})}
        trailing={<StatusChip {...chip} />}
        onPress={() =>
          navigation.navigate(ROUTES.visitDetail, {visitId: visit.id})
        }
      />
    )
  );
}
