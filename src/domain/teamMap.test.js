import {filterMembers, getLatestPosition, listTeamMembers} from './teamMap';

const toInstant = time => `2027-03-10T${time}Z`;

function createPosition(time, overrides) {
  return {
    userId: 'maya',
    autoEndAt: toInstant('17:30'),
    lat: 48,
    lng: 11,
    recordedAt: toInstant(time),
    receivedAt: toInstant(time),
    ...overrides,
  };
}

function listMembersAt(time, overrides) {
  return listTeamMembers({
    users: [{id: 'maya'}],
    positions: [createPosition('10:00')],
    livePositions: {},
    isLive: true,
    timeMs: Date.parse(toInstant(time)),
    ...overrides,
  });
}

describe('getLatestPosition', () => {
  it('ignores a point that arrives late', () => {
    const latePosition = createPosition('10:02', {
      receivedAt: toInstant('10:05'),
    });
    const position = createPosition('10:04');

    expect(getLatestPosition(latePosition, position)).toBe(position);
  });

  it('replaces a future-dated point with the next to arrive', () => {
    const futurePosition = createPosition('15:00', {
      receivedAt: toInstant('10:02'),
    });
    const position = createPosition('10:04');

    expect(getLatestPosition(position, futurePosition)).toBe(position);
  });
});

describe('listTeamMembers', () => {
  it.each([
    ['10:06:00', 'onDuty'],
    ['10:06:01', 'stale'],
    ['17:30:00', 'offDuty'],
  ])('at %s describes a position from 10:00 as %s', (time, status) => {
    expect(listMembersAt(time)).toMatchObject([{status}]);
  });

  it('describes an old position as outdated while the viewer is offline', () => {
    expect(listMembersAt('10:30', {isLive: false})).toMatchObject([
      {status: 'outdated'},
    ]);
  });

  it('prefers a newer socket position to the response', () => {
    const livePositions = {maya: createPosition('10:02', {lat: 48.01})};

    expect(listMembersAt('10:03', {livePositions})).toMatchObject([
      {lat: 48.01},
    ]);
  });

  it('shows no socket position once the day has ended', () => {
    const livePositions = {maya: createPosition('10:02')};

    expect(listMembersAt('10:03', {positions: [], livePositions})).toEqual([
      {id: 'maya', status: 'offDuty'},
    ]);
  });

  it('lists stale members first and off-duty members last', () => {
    const members = listMembersAt('10:00', {
      users: [{id: 'ana'}, {id: 'luis'}, {id: 'maya'}, {id: 'tomas'}],
      positions: [
        createPosition('10:00', {userId: 'luis'}),
        createPosition('10:00', {userId: 'maya', openVisitClientId: 'client'}),
        createPosition('09:00', {userId: 'tomas'}),
      ],
    });

    expect(members.map(({id}) => id)).toEqual(['tomas', 'maya', 'luis', 'ana']);
  });
});

it('counts stale and visiting members as on duty', () => {
  const members = [{status: 'stale'}, {status: 'inVisit'}, {status: 'offDuty'}];

  expect(filterMembers(members, 'onDuty')).toEqual([
    {status: 'stale'},
    {status: 'inVisit'},
  ]);
});
