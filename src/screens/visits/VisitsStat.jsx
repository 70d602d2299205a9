import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useTodayRoute} from '../../hooks/useTodayRoute';

/** With a visit plan, it counts the planned clients visited, and any other visits apart. */
export function VisitsStat() {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  const {visits, visitedCount, plannedCount, extraVisitCount} = useTodayRoute();
  const hasPlan = plannedCount > 0;
  const label = t('title');
  return (
    <StatCard
      icon="store-marker-outline"
      tone="info"
      value={
        hasPlan
          ? t('visitPlans:stat.progress', {visitedCount, plannedCount})
          : visits.length
      }
      label={
        hasPlan && extraVisitCount > 0
          ? t('visitPlans:stat.extra', {label, count: extraVisitCount})
          : label
      }
      onPress={() => navigation.navigate(ROUTES.visits, {scope: 'mine'})}
    />
  );
}
