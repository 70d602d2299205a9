import {getLocalTime} from '../../src/domain/time';
import {chooseSchedule} from './chooseSchedule';

const HOURS = [...Array(24).keys()];

test.each(HOURS)('chooses a zone in the late morning at %i:30 UTC', hour => {
  const nowMs = Date.UTC(2027, 2, 17, hour, 30);

  const {timeZone} = chooseSchedule(nowMs);

  expect(getLocalTime(nowMs, timeZone)).toBe('11:30');
});

test('makes Sunday a working day when the seed runs on a Sunday', () => {
  const {workingDays} = chooseSchedule(Date.parse('2027-03-21T11:30:00Z'));

  expect(workingDays).toEqual([1, 2, 3, 4, 5, 7]);
});
