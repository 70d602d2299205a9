import {
  findItemsWithDependents,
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
  ];
  const findItemIds = id =>
    findItemsWithDependents(items, [id]).map(item => item.id);

  it('follows references transitively', () => {
    expect(findItemIds('start')).toEqual(['start', 'checkIn', 'checkOut']);
  });

  it('leaves out earlier items of the same record', () => {
    expect(findItemIds('checkOut')).toEqual(['checkOut']);
  });
});
