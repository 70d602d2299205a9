import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-big-calendar';
import {AppText} from '../../components';
import {getIsoWeekday, ISO_WEEKDAYS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import {
  CalendarCell,
  CELL_HEIGHT,
  MAX_CALENDAR_FONT_SCALE,
} from './CalendarCell';

const MONDAY = 1;
const HEADER_HEIGHT = 24;
const NO_EVENTS = [];
// Screen readers skip the library's unlabelled touchables and reach CalendarCell.
const WRAPPER_ACCESSIBILITY_PROPS = {accessible: false};

function countWeeks(days) {
  const leadingCellCount = getIsoWeekday(days[0].date) - MONDAY;
  return Math.ceil((leadingCellCount + days.length) / ISO_WEEKDAYS.length);
}

function WeekdayHeader() {
  const {formatWeekday} = useFormatters();
  return (
    <View aria-hidden style={styles.header}>
      {ISO_WEEKDAYS.map(weekday => (
        <AppText
          key={weekday}
          variant="detail"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={styles.weekday}>
          {formatWeekday(weekday)}
        </AppText>
      ))}
    </View>
  );
}

/** `days` has every date of one month, in order. */
export function AttendanceCalendar({days, onPressDate}) {
  const today = useToday();
  const height = HEADER_HEIGHT + countWeeks(days) * CELL_HEIGHT;
  const firstDate = days[0].date;

  // The library's Dates are in the phone's zone, so only their day of the month is read.
  function renderCell(cellDate) {
    const day = days[cellDate.getDate() - 1];
    return (
      <CalendarCell
        day={day}
        isToday={day.date === today}
        onPress={onPressDate}
      />
    );
  }

  return (
    <View style={{height}}>
      <Calendar
        // Without a key, it renders the previous month once more after `date` changes.
        key={firstDate}
        mode="month"
        date={new Date(`${firstDate}T12:00:00`)}
        height={height}
        events={NO_EVENTS}
        weekStartsOn={MONDAY}
        showAdjacentMonths={false}
        sortedMonthView={false}
        swipeEnabled={false}
        hideNowIndicator
        renderHeaderForMonthView={WeekdayHeader}
        renderCustomDateForMonth={renderCell}
        calendarCellAccessibilityProps={WRAPPER_ACCESSIBILITY_PROPS}
        calendarCellAccessibilityPropsForMonthView={WRAPPER_ACCESSIBILITY_PROPS}
        bodyContainerStyle={styles.borderless}
        calendarCellStyle={styles.borderless}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', height: HEADER_HEIGHT},
  weekday: {flex: 1},
  borderless: {
    padding: 0,
    borderTopWidth: 0,
    borderRightWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 0,
  },
});
