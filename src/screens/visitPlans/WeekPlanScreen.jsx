import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AppText,
  Avatar,
  Card,
  ListCard,
  ListRow,
  NotFoundScreen,
  Screen,
} from '../../components';
import {ISO_WEEKDAYS} from '../../domain/time';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectWeeklyVisitCount} from '../../store/selectors/visitPlan';
import {usePlanOwner} from './usePlanOwner';
import {WeekdayRow} from './WeekdayRow';

export function WeekPlanScreen({route}) {
  const {t} = useTranslation('visitPlans');
  const {refresh} = useSyncRefresh();
  const {owner, isEditable} = usePlanOwner(route.params?.userId);
  const count = useSelector(state => selectWeeklyVisitCount(state, owner?.id));

  if (!owner) {
    return <NotFoundScreen title={t('week.title')} />;
  }
  return (
    <Screen title={t('week.title')} onRefresh={refresh}>
      <Card>
        <ListRow
          leading={<Avatar name={owner.name} />}
          title={owner.name}
          subtitle={t('weeklyCount', {count})}
        />
        <AppText variant="detail" color="textSecondary">
          {t(isEditable ? 'week.editableHint' : 'week.readOnlyHint')}
        </AppText>
      </Card>
      <ListCard>
        {ISO_WEEKDAYS.map(weekday => (
          <WeekdayRow
            key={weekday}
            userId={owner.id}
            weekday={weekday}
            isEditable={isEditable}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
