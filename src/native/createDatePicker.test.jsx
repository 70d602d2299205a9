import {render} from '@testing-library/react-native';
import {createDatePicker} from './createDatePicker';

function renderPicker(props) {
  const NativeDatePicker = jest.fn(() => null);
  const DatePicker = createDatePicker(NativeDatePicker);
  render(<DatePicker mode="date" value="2027-03-10" {...props} />);
  return NativeDatePicker.mock.lastCall[0];
}

test("shows the date in the phone's zone", () => {
  expect(renderPicker().date).toEqual(new Date('2027-03-10T12:00'));
});

test.each(['2027-03-09T00:05', '2027-03-09T23:55'])(
  'reports local time %s as its local date',
  localTime => {
    const onChange = jest.fn();

    renderPicker({onChange}).onDateChange(new Date(localTime));

    expect(onChange).toHaveBeenCalledWith('2027-03-09');
  },
);

test('includes the minimum and maximum dates in the range', () => {
  const props = renderPicker({minimum: '2027-03-10', maximum: '2027-03-10'});

  expect(props.minimumDate).toEqual(new Date('2027-03-10T00:00'));
  expect(props.maximumDate).toEqual(new Date('2027-03-10T23:00'));
});

test('round-trips a time', () => {
  const onChange = jest.fn();
  const props = renderPicker({mode: 'time', value: '02:05', onChange});

  props.onDateChange(props.date);

  expect(onChange).toHaveBeenCalledWith('02:05');
});
