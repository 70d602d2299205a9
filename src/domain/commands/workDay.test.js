import {applyWorkDayCommand} from './workDay';

const OPEN_DAY = {
  status: 'onDuty',
  trackingDeviceId: 'first',
  startAt: '2027-03-10T09:00:00Z',
  endAt: null,
};

it.each([
  ['2027-03-10T08:50:00.000Z', '2027-03-10T08:50:00.000Z'],
  ['2027-03-10T09:10:00.000Z', '2027-03-10T09:00:00Z'],
])('merges a second start at %s into a start at %s', (startAt, expected) => {
  const payload = {action: 'start', startAt, trackingDeviceId: 'second'};

  expect(applyWorkDayCommand(OPEN_DAY, payload, {})).toMatchObject({
    startAt: expected,
    trackingDeviceId: 'first',
  });
});

it.each(['2027-03-10T08:50:00.000Z', '2027-03-10T09:10:00.000Z'])(
  'takes the selfie of a second start at %s when the day has none',
  startAt => {
    const payload = {action: 'start', startAt, startSelfieId: 'selfie'};

    expect(applyWorkDayCommand(OPEN_DAY, payload, {}).startSelfieId).toBe(
      'selfie',
    );
  },
);

it('confirms an auto-end with a manual end at the same time', () => {
  const workDay = {
    ...OPEN_DAY,
    status: 'autoEnded',
    endAt: '2027-03-10T17:30:00Z',
  };
  const payload = {action: 'end', endAt: '2027-03-10T17:30:00.000Z'};

  expect(applyWorkDayCommand(workDay, payload).status).toBe('ended');
});

it('keeps an earlier end', () => {
  const workDay = {...OPEN_DAY, status: 'ended', endAt: '2027-03-10T15:00:00Z'};
  const payload = {action: 'end', endAt: '2027-03-10T16:00:00.000Z'};

  expect(applyWorkDayCommand(workDay, payload)).toBe(workDay);
});
