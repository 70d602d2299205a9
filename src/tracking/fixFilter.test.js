import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {HOUR_MS} from '../domain/time';
import {createFixFilter} from './fixFilter';

const TIME_MS = Date.parse('2027-03-10T10:00:00Z');

const createFix = ageMs => ({lat: 48, lng: 11, timestampMs: TIME_MS - ageMs});

it('accepts a fix that is 60 s old', () => {
  const filterFix = createFixFilter(createFakeClock(TIME_MS));

  expect(filterFix(createFix(60_000))).toEqual(createFix(60_000));
});

it('rejects a fix that is 61 s old', () => {
  const filterFix = createFixFilter(createFakeClock(TIME_MS));

  expect(filterFix(createFix(61_000))).toBeNull();
});

it('rejects old fixes that arrive in a burst', () => {
  const filterFix = createFixFilter(createFakeClock(TIME_MS));
  filterFix(createFix(HOUR_MS));

  expect(filterFix(createFix(HOUR_MS - 4000))).toBeNull();
});

it("accepts real-time fixes when the phone's clock is an hour ahead", () => {
  const clock = createFakeClock(TIME_MS - 4000);
  const filterFix = createFixFilter(clock);
  filterFix(createFix(HOUR_MS + 4000));

  clock.setTime(TIME_MS);

  expect(filterFix(createFix(HOUR_MS))).toEqual(createFix(0));
});
