/** Returns the instant of a UTC `HH:mm` time on the test context's date. */
export const toInstant = time => `2027-03-10T${time}:00Z`;

export function createTimelinePoint(time, overrides) {
  const recordedAt = toInstant(time);
  return {
    recordedAt,
    timeMs: Date.parse(recordedAt),
    lat: 48,
    lng: 11,
    accuracyM: 10,
    mocked: false,
    flag: null,
    ...overrides,
  };
}

/** A day that started at 09:00 and is still open. */
export function createWorkDayRecord(overrides) {
  return {
    id: 'workDay',
    userId: 'employee',
    date: '2027-03-10',
    startAt: toInstant('09:00'),
    startLat: 48,
    startLng: 11,
    endAt: null,
    endLat: null,
    endLng: null,
    autoEndAt: toInstant('17:30'),
    status: 'onDuty',
    version: 1,
    ...overrides,
  };
}
