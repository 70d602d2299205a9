function joinPadded(numbers, separator) {
  return numbers.map(number => String(number).padStart(2, '0')).join(separator);
}

// The wheel shows a Date in the phone's zone, so only local fields are used.
const CONVERTERS_BY_MODE = {
  date: {
    parseValue(value, hour = 12) {
      const [year, month, day] = value.split('-').map(Number);
      return new Date(year, month - 1, day, hour);
    },
    formatValue: date =>
      joinPadded(
        [date.getFullYear(), date.getMonth() + 1, date.getDate()],
        '-',
      ),
  },
  time: {
    parseValue(value) {
      const [hour, minute] = value.split(':').map(Number);
      // Not today's date: a daylight-saving change would remove an hour from it.
      return new Date(2026, 0, 14, hour, minute);
    },
    formatValue: date => joinPadded([date.getHours(), date.getMinutes()], ':'),
  },
};

export function createDatePicker(NativeDatePicker) {
  /** @param {import('./adapterTypes').DatePickerProps} props */
  return function DatePicker({
    mode,
    value,
    minimum,
    maximum,
    onChange,
    languageTag,
    isDark,
  }) {
    const {parseValue, formatValue} = CONVERTERS_BY_MODE[mode];
    return (
      <NativeDatePicker
        mode={mode}
        date={parseValue(value)}
        // The library compares instants, so a date's bounds span its whole day.
        minimumDate={minimum ? parseValue(minimum, 0) : undefined}
        maximumDate={maximum ? parseValue(maximum, 23) : undefined}
        onDateChange={date => onChange(formatValue(date))}
        locale={languageTag}
        theme={isDark ? 'dark' : 'light'}
      />
    );
  };
}
