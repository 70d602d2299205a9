import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useOwnVisitsToday} from '../../hooks/useVisits';

export function VisitsStat() {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  const visits = useOwnVisitsToday();
  return (
    <StatCard
      icon="store-marker-outline"
      tone="info"
      value={visits.length}
      label={t(isSupervisor ? 'ownTitle' : 'title')}
      onPress={() => navigation.navigate(ROUTES.visits, {scope: 'mine'})}
    />
  );
}
