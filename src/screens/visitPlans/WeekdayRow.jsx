import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText, IconDisc, ListRow, StatusChip} from '../../components';
import {ROUTES} from '../../constants/routes';
import {getIsoWeekday} from '../../domain/time';
import {createVisitPlanId} from '../../domain/visitPlans';
import {useClients} from '../../hooks/useClients';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useWorkDate} from '../../hooks/useWorkDate';
import {selectCurrentSchedule} from '../../store/selectors/session';
import {selectWeekdayClientIds} from '../../store/selectors/visitPlan';

const MAX_PREVIEW_NAME_COUNT = 4;

export function WeekdayRow({userId, weekday, isEditable}) {
  const {t} = useTranslation('visitPlans');
  const {formatWeekday, formatRelativeDate} = useFormatters();
  const navigation = useNavigation();
  const workDate = useWorkDate();
  const {workingDays} = useSelector(selectCurrentSchedule);
  const clients = useClients(
    useSelector(state => selectWeekdayClientIds(state, userId, weekday)),
  );
  const planId = createVisitPlanId(userId, weekday);
  const isPending = useIsRecordPending('visitPlan', planId);
  const hasClients = clients.length > 0;
  const canOpen = isEditable || hasClients;
  const names = clients
    .slice(0, MAX_PREVIEW_NAME_COUNT)
    .map(client => client.name);
  const emptyText = t(
    workingDays.includes(weekday) ? 'week.nothingPlanned' : 'week.dayOff',
  );
  const openWeekday = () =>
    navigation.navigate(ROUTES.weekdayPlan, {userId, weekday});

  return (
    <ListRow
      leading={
        <IconDisc
          text={clients.length}
          tone={hasClients ? 'info' : 'neutral'}
        />
      }
      title={formatWeekday(weekday, 'long')}
      trailing={
        weekday === getIsoWeekday(workDate) && (
          <StatusChip tone="info" label={formatRelativeDate(workDate)} />
        )
      }
      isPending={isPending}
      hasChevron={canOpen}
      onPress={canOpen ? openWeekday : undefined}>
      <AppText variant="detail" color="textSecondary" numberOfLines={1}>
        {hasClients ? names.join(', ') : emptyText}
      </AppText>
    </ListRow>
  );
}
