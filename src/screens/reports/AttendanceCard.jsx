import {useTranslation} from 'react-i18next';
import {Card, DetailRow, SectionHeader} from '../../components';
import {SegmentedBar} from '../../components/charts/SegmentedBar';
import {useFormatters} from '../../hooks/useFormatters';
import {ATTENDANCE_STYLES} from '../attendance/attendanceStyles';

/** @param {{attendance: import('../../api/schema').components['schemas']['AttendanceTotals']}} props */
export function AttendanceCard({attendance}) {
  const {t} = useTranslation('reports');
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

  return (
    <Card>
      <SectionHeader title={t('attendance.title')} />
      <SegmentedBar segments={segments} />
      <DetailRow
        label={t('metrics.confirmedDurationMs')}
        value={formatDuration(attendance.confirmedDurationMs)}
      />
      {autoEndedDurationMs > 0 && (
        <DetailRow
          label={t('attendance.autoEnded')}
          value={formatDuration(autoEndedDurationMs)}
        />
      )}
      <DetailRow
        label={t('attendance.lateStarts')}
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
