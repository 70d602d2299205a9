import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionHeader} from '../../components';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {useSampledPosition} from '../../hooks/useSampledPosition';
import {useTodayRoute} from '../../hooks/useTodayRoute';
import {RemainingStopRow} from './routeRows';

function NextStops({route}) {
  const position = useSampledPosition();
  return (
    <ListCard>
      {route.remainingIds
        .slice(0, MAX_SECTION_ROW_COUNT)
        .map((clientId, index) => (
          <RemainingStopRow
            key={clientId}
            clientId={clientId}
            number={route.visitedCount + index + 1}
            position={position}
            isOnDuty={route.isOnDuty}
          />
        ))}
    </ListCard>
  );
}

export function HomeRouteSection() {
  const {t} = useTranslation('visitPlans');
  const navigation = useNavigation();
  const route = useTodayRoute();
  const openRoute = () => navigation.navigate(ROUTES.todayRoute);

  if (route.plannedCount === 0 || route.hasDayEnded) {
    return null;
  }
  if (route.remainingIds.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="flag-checkered"
          tone="success"
          title={t('route.complete')}
          subtitle={t('route.progress', {
            visitedCount: route.visitedCount,
            count: route.plannedCount,
          })}
          hasChevron
          onPress={openRoute}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('route.next')}
        action={{
          label: t('common:actions.seeAll'),
          accessibilityLabel: t('route.seeAll'),
          onPress: openRoute,
        }}
      />
      <NextStops route={route} />
    </>
  );
}
