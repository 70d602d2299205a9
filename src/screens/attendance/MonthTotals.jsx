import {useTranslation} from 'react-i18next';
import {AppText, Column, Row, StatusChip} from '../../components';
import {calculateAttendanceTotals} from '../../domain/attendance';
import {useFormatters} from '../../hooks/useFormatters';
import {CALENDAR_STYLES} from './attendanceStyles';

const ALWAYS_LISTED_STATUSES = ['present', 'leave', 'absent'];

/** The totals of `days`. Their chips are also the calendar's legend. */
export function MonthTotals({days}) {
  const {t} = useTranslation('attendance');
  const {formatDuration} = useFormatters();
  const totals = calculateAttendanceTotals(days);
  const counts = Object.entries({
    present: totals.presentCount,
    leave: totals.leaveCount,
    absent: totals.absentCount,
    late: totals.lateCount,
    pendingLeave: totals.pendingLeaveCount,
    holiday: days.filter(day => day.status === 'holiday').length,
  }).filter(
    ([status, count]) => count > 0 || ALWAYS_LISTED_STATUSES.includes(status),
  );
  const durationTexts = Object.entries({
    confirmedTime: totals.confirmedDurationMs,
    autoEndedTime: totals.autoEndedDurationMs,
  })
    .filter(([, durationMs]) => durationMs > 0)
    .map(([key, durationMs]) =>
      t(`totals.${key}`, {duration: formatDuration(durationMs)}),
    );

  return (
    <Column gap="sm">
      <Row gap="xs" justify="center" isWrapping>
        {counts.map(([status, count]) => (
          <StatusChip
            key={status}
            {...CALENDAR_STYLES[status]}
            label={t(`totals.${status}`, {count})}
          />
        ))}
      </Row>
      {durationTexts.length > 0 && (
        <AppText variant="detail" color="textSecondary" align="center">
          {durationTexts.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}
