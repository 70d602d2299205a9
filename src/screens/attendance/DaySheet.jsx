import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AppText,
  BottomSheet,
  Button,
  ListCard,
  ListRow,
  Row,
} from '../../components';
import {LeaveRequestRow} from '../../components/leave/LeaveRequestRow';
import {ROUTES} from '../../constants/routes';
import {isOwnDateRetained} from '../../domain/retention';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {selectUserId} from '../../store/selectors/session';
import {selectHolidayByDate} from '../../store/selectors/workCalendar';
import {AttendanceChip} from './AttendanceChip';
import {ATTENDANCE_STYLES} from './attendanceStyles';
import {WorkDayDetails} from './WorkDayDetails';

// The other statuses are explained by their record: a work day, leave or a holiday.
const EXPLAINED_STATUSES = ['absent', 'dayOff', 'none', 'upcoming'];

function getMainAction({userId, date, workDay, leave, isWorkingDay}, isOwn) {
  if (workDay) {
    return {
      labelKey: 'day.openTimeline',
      routeName: isOwn ? ROUTES.myDay : ROUTES.dayTimeline,
      params: isOwn ? {date} : {userId, date},
    };
  }
  return isOwn && isWorkingDay && !leave
    ? {
        labelKey: 'day.requestLeave',
        routeName: ROUTES.leaveForm,
        params: {date},
      }
    : null;
}

/** @param {{day: import('../../domain/attendance').AttendanceDay, onClose: () => void}} props */
export function DaySheet({day, onClose}) {
  const {t} = useTranslation('attendance');
  const {formatLongDate} = useFormatters();
  const navigation = useNavigation();
  const {date, workDay, leave} = day;
  const isOwn = useSelector(selectUserId) === day.userId;
  const today = useToday();
  const status =
    day.status === 'none' && date > today ? 'upcoming' : day.status;
  const canCorrectEnd = isOwn && isOwnDateRetained(date, today);
  const holiday = useSelector(state => selectHolidayByDate(state, date));
  const action = getMainAction(day, isOwn);

  const createRouteOpener = (routeName, params) => () => {
    onClose();
    navigation.navigate(routeName, params);
  };

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={formatLongDate(date)}
      footer={
        action && (
          <Button
            label={t(action.labelKey)}
            onPress={createRouteOpener(action.routeName, action.params)}
          />
        )
      }>
      <Row isWrapping>
        <AttendanceChip status={status} />
        {workDay?.isLate && <AttendanceChip status="late" />}
      </Row>
      {EXPLAINED_STATUSES.includes(status) && (
        <AppText variant="input" color="textSecondary">
          {t(`day.explanations.${status}`)}
        </AppText>
      )}
      {workDay && (
        <WorkDayDetails
          workDay={workDay}
          onCorrectEnd={
            canCorrectEnd && createRouteOpener(ROUTES.correctDayEnd, {date})
          }
        />
      )}
      {(holiday || leave) && (
        <ListCard>
          {holiday && (
            <ListRow
              {...ATTENDANCE_STYLES.holiday}
              title={holiday.name}
              subtitle={t('day.holiday')}
            />
          )}
          {leave && (
            <LeaveRequestRow
              request={leave}
              hasChevron
              onPress={createRouteOpener(ROUTES.leaveDetail, {
                requestId: leave.id,
              })}
            />
          )}
        </ListCard>
      )}
    </BottomSheet>
  );
}
