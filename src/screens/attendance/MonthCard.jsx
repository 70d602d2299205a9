import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, MonthSwitcher, QueryErrorState} from '../../components';
import {OutdatedNotice} from '../../components/feedback/OutdatedNotice';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {spacing} from '../../theme/metrics';
import {AttendanceCalendar} from './AttendanceCalendar';
import {CalendarSkeleton} from './CalendarSkeleton';
import {DaySheet} from './DaySheet';
import {MonthTotals} from './MonthTotals';
import {useMonthAttendance} from './useMonthAttendance';

function MonthPlaceholder({query}) {
  return query.error ? <QueryErrorState query={query} /> : <CalendarSkeleton />;
}

/** One user's calendar and totals. Pressing a day opens its details. */
export function MonthCard({userId, initialMonth}) {
  const isNarrowScreen = useIsNarrowScreen();
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState(null);
  const query = useMonthAttendance(userId, month);
  const days = query.data;
  const selectedDay = days?.find(day => day.date === selectedDate);

  return (
    <>
      {days && query.error && <OutdatedNotice query={query} />}
      <Card style={[styles.card, isNarrowScreen && styles.fullWidthCard]}>
        <View style={styles.inset}>
          <MonthSwitcher month={month} onChange={setMonth} />
        </View>
        {days ? (
          <>
            <AttendanceCalendar days={days} onPressDate={setSelectedDate} />
            <View style={styles.inset}>
              <MonthTotals days={days} />
            </View>
          </>
        ) : (
          <MonthPlaceholder query={query} />
        )}
      </Card>
      {selectedDay && (
        <DaySheet day={selectedDay} onClose={() => setSelectedDate(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md},
  // Seven touch targets need nearly all of a 320 dp screen.
  fullWidthCard: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: 0,
  },
  inset: {paddingHorizontal: spacing.sm},
});
