import {
  findItemsWithDependents,
  listOffDutyPoints,
  listPhotoIds,
  splitIntoBatches,
} from './syncItems';

const createItems = (count, payload = {}) =>
  Array.from({length: count}, () => ({payload}));

const getBatchSizes = items =>
  splitIntoBatches(items).map(batch => batch.length);

describe('splitIntoBatches', () => {
  it('puts at most 500 points in a batch', () => {
    const points = Array(1001).fill({entity: 'locationPoint', payload: {}});

    expect(getBatchSizes(points)).toEqual([500, 500, 1]);
  });

  it('puts at most 10 commands in a batch', () => {
    expect(getBatchSizes(createItems(21))).toEqual([10, 10, 1]);
  });

  it('limits the size of a batch', () => {
    const items = createItems(5, {note: 'x'.repeat(90_000)});

    expect(getBatchSizes(items)).toEqual([2, 2, 1]);
  });

  it('isolates an oversized item, so that its refusal fails no other', () => {
    const oversizedItem = {payload: {note: 'x'.repeat(3_000_000)}};
    const items = [...createItems(2), oversizedItem, ...createItems(3)];

    expect(getBatchSizes(items)).toEqual([2, 1, 3]);
  });
});

describe('listOffDutyPoints', () => {
  const end = {
    sequence: 2,
    entity: 'workDay',
    payload: {action: 'end', id: 'day', endAt: '2027-03-10T16:00:00Z'},
  };
  const createPoint = ({sequence = 1, ...fields} = {}) => ({
    sequence,
    entity: 'locationPoint',
    payload: {workDayId: 'day', recordedAt: '2027-03-10T16:02:00Z', ...fields},
  });

  it('lists a point dated after the end', () => {
    expect(listOffDutyPoints([createPoint(), end])).toEqual([createPoint()]);
  });

  it.each([
    ['dated at the end', {recordedAt: '2027-03-10T16:00:00Z'}],
    ['of another day', {workDayId: 'nextDay'}],
    ['of a second start, after a rejected start and end', {sequence: 4}],
  ])('omits a point %s', (_description, fields) => {
    expect(listOffDutyPoints([createPoint(fields), end])).toEqual([]);
  });
});

describe('listPhotoIds', () => {
  it('finds photo ids at any depth and ignores other ids', () => {
    const payload = {
      id: 'a',
      clientId: 'b',
      checkInSelfieId: 'c',
      replacement: {receiptPhotoId: 'd'},
    };

    expect(listPhotoIds(payload)).toEqual(['c', 'd']);
  });
});

describe('findItemsWithDependents', () => {
  const items = [
    {id: 'start', payload: {id: 'day'}},
    {id: 'checkIn', payload: {id: 'visit', workDayId: 'day', clientId: 'shop'}},
    {id: 'payment', payload: {id: 'receipt', clientId: 'shop'}},
    {id: 'checkOut', payload: {id: 'visit'}},
    {id: 'correct', payload: {id: 'original', replacementId: 'replacement'}},
    {id: 'void', payload: {id: 'replacement'}},
  ];
  const findItemIds = id =>
    findItemsWithDependents(items, [id]).map(item => item.id);

  it('follows references transitively', () => {
    expect(findItemIds('start')).toEqual(['start', 'checkIn', 'checkOut']);
  });

  it("follows a reference to a correction's replacement", () => {
    expect(findItemIds('correct')).toEqual(['correct', 'void']);
  });

  it('leaves out earlier items of the same record', () => {
    expect(findItemIds('checkOut')).toEqual(['checkOut']);
  });
});
