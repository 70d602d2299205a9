import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, SectionHeader} from '../../components';
import {SegmentedBar} from '../../components/charts/SegmentedBar';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {ATTENDANCE_STYLES} from '../attendance/attendanceStyles';

/**
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['AttendanceTotals']} props.attendance
 */
export function AttendanceCard({attendance, isTeamReport, linkParams}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {formatDuration, formatNumber} = useFormatters();
  const {autoEndedDurationMs, pendingLeaveCount} = attendance;
  const segments = Object.entries({
    present: attendance.presentCount,
    leave: attendance.leaveCount,
    absent: attendance.absentCount,
  }).map(([status, count]) => ({
    label: t(`attendance.${status}`, {count}),
    value: count,
    tone: ATTENDANCE_STYLES[status].tone,
  }));
  // Payroll has to settle auto-ended hours, so the ranking starts with any that exist.
  const metric =
    autoEndedDurationMs > 0 ? 'autoEndedDurationMs' : 'confirmedDurationMs';
  const rankingAction = isTeamReport && {
    label: t('employees.title'),
    onPress: () =>
      navigation.navigate(ROUTES.employeeRanking, {...linkParams, metric}),
  };

  return (
    <Card>
      <SectionHeader title={t('attendance.title')} action={rankingAction} />
      <SegmentedBar segments={segments} />
      <DetailRow
        label={t('metrics.confirmedDurationMs')}
        value={formatDuration(attendance.confirmedDurationMs)}
      />
      {autoEndedDurationMs > 0 && (
        <DetailRow
          label={t('metrics.autoEndedDurationMs')}
          value={formatDuration(autoEndedDurationMs)}
        />
      )}
      <DetailRow
        label={t('metrics.lateCount')}
        value={formatNumber(attendance.lateCount)}
      />
      {pendingLeaveCount > 0 && (
        <DetailRow
          label={t('attendance.pendingLeave')}
          value={formatNumber(pendingLeaveCount)}
        />
      )}
    </Card>
  );
}
