import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components';
import {useTodayRoute} from '../../hooks/useTodayRoute';
import {useWorkDate} from '../../hooks/useWorkDate';
import {selectCurrentDispatches} from '../../store/selectors/dispatch';
import {selectAssignedOrders} from '../../store/selectors/order';
import {selectOpenTaskCount} from '../../store/selectors/task';

const selectHasOpenWork = (state, workDate) =>
  selectCurrentDispatches(state, workDate).length > 0 ||
  selectAssignedOrders(state).length > 0 ||
  selectOpenTaskCount(state) > 0;

/** Fills an employee's Home after their day, or when no work is planned for them. */
export function EmptyDayState() {
  const {t} = useTranslation('workDay');
  const {plannedCount, hasDayEnded} = useTodayRoute();
  const workDate = useWorkDate();
  const hasOpenWork = useSelector(state => selectHasOpenWork(state, workDate));

  if (hasDayEnded) {
    return (
      <EmptyState
        icon="flag-checkered"
        badgeIcon="check"
        badgeTone="success"
        title={t('endedDay.title')}
        message={t('endedDay.message')}
      />
    );
  }
  if (plannedCount > 0 || hasOpenWork) {
    return null;
  }
  return (
    <EmptyState
      icon="map-marker-path"
      title={t('emptyDay.title')}
      message={t('emptyDay.message')}
    />
  );
}
