import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState, NotFoundScreen, RecordList, Screen} from '../../components';
import {StopListOverview} from '../../components/stops/StopListOverview';
import {ISO_WEEKDAYS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {selectWeekdayClientIds} from '../../store/selectors/visitPlan';
import {RemainingStopRow} from './routeRows';
import {usePlanOwner} from './usePlanOwner';
import {WeekdayPlanForm} from './WeekdayPlanForm';

/** One weekday's clients: a form for a supervisor, and a list for the plan's owner. */
export function WeekdayPlanScreen({route}) {
  const {t} = useTranslation('visitPlans');
  const {formatWeekday} = useFormatters();
  const weekday = Number(route.params.weekday);
  const {owner, isEditable} = usePlanOwner(route.params.userId);
  const clientIds = useSelector(state =>
    selectWeekdayClientIds(state, owner?.id, weekday),
  );

  if (!owner || !ISO_WEEKDAYS.includes(weekday)) {
    return <NotFoundScreen title={t('week.title')} />;
  }
  if (isEditable) {
    return (
      <WeekdayPlanForm owner={owner} weekday={weekday} clientIds={clientIds} />
    );
  }
  return (
    <Screen title={formatWeekday(weekday, 'long')} layout="fill">
      <RecordList
        records={clientIds}
        getKey={String}
        renderRow={clientId => (
          <RemainingStopRow
            clientId={clientId}
            number={clientIds.indexOf(clientId) + 1}
          />
        )}
        header={<StopListOverview clientIds={clientIds} />}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            badgeIcon="calendar-blank"
            title={t('week.nothingPlanned')}
            message={t('week.readOnlyHint')}
          />
        }
      />
    </Screen>
  );
}
