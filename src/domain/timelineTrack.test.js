import {
  createTimelinePoint as createPoint,
  createWorkDayRecord,
  toInstant,
} from '../../dev/testing/timelineRecords';
import {findLastKnownPoint, mergePoints, splitTrack} from './timelineTrack';

const createPoints = times => times.map(time => createPoint(time));
const listTimes = points => points.map(point => point.recordedAt.slice(11, 16));

describe('mergePoints', () => {
  const mergeWithDefaults = overrides =>
    mergePoints({
      serverPoints: [],
      localPoints: [],
      workDay: createWorkDayRecord(),
      visits: [],
      ...overrides,
    });

  it('lists a point that both the phone and the server have once', () => {
    const points = mergeWithDefaults({
      serverPoints: createPoints(['09:00', '09:02']),
      localPoints: createPoints(['09:02', '09:04']),
    });

    expect(listTimes(points)).toEqual(['09:00', '09:02', '09:04']);
  });

  it('adds the positions of a start and a check-in that are not synced', () => {
    const visit = {
      checkInAt: toInstant('09:03'),
      checkInLat: 48,
      checkInLng: 11,
      checkOutLat: null,
    };

    const points = mergeWithDefaults({
      localPoints: createPoints(['09:02', '09:04']),
      visits: [visit],
    });

    expect(listTimes(points)).toEqual(['09:00', '09:02', '09:03', '09:04']);
  });

  it('flags inaccurate and mocked local points', () => {
    const localPoints = [
      createPoint('09:02', {accuracyM: 101}),
      createPoint('09:04', {mocked: true}),
    ];

    const flags = mergeWithDefaults({localPoints}).map(point => point.flag);

    expect(flags).toEqual([null, 'lowAccuracy', 'mocked']);
  });

  it('omits the points after an end that is not synced', () => {
    const points = mergeWithDefaults({
      serverPoints: createPoints(['09:00', '09:02', '09:04']),
      workDay: createWorkDayRecord({endAt: toInstant('09:03')}),
    });

    expect(listTimes(points)).toEqual(['09:00', '09:02']);
  });
});

describe('splitTrack', () => {
  const describeSegments = points =>
    splitTrack(points).map(segment => [
      segment.isGap,
      ...listTimes(segment.points),
    ]);

  it('makes more than 6 minutes without a point a gap segment', () => {
    const points = createPoints(['09:00', '09:02', '09:08', '09:15', '09:17']);

    expect(describeSegments(points)).toEqual([
      [false, '09:00', '09:02', '09:08'],
      [true, '09:08', '09:15'],
      [false, '09:15', '09:17'],
    ]);
  });

  it('leaves flagged points out of the line', () => {
    const points = [
      createPoint('09:00'),
      createPoint('09:02', {flag: 'impossibleJump'}),
      createPoint('09:04'),
    ];

    expect(describeSegments(points)).toEqual([[false, '09:00', '09:04']]);
  });
});

describe('findLastKnownPoint', () => {
  const points = createPoints(['09:00', '09:02', '09:30']);

  it('returns the latest point before the instant', () => {
    expect(findLastKnownPoint(points, toInstant('09:03'))).toBe(points[1]);
  });

  it('returns nothing in a gap', () => {
    expect(findLastKnownPoint(points, toInstant('09:20'))).toBeUndefined();
  });
});
