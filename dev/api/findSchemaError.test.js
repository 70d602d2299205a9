import {findSchemaError} from './findSchemaError';

const findEndError = fields =>
  findSchemaError('SyncItem', {
    id: 'item',
    entity: 'workDay',
    payload: {
      action: 'end',
      id: 'day',
      endAt: '2027-03-10T17:00:00Z',
      ...fields,
    },
  });

it('accepts a valid command', () => {
  expect(findEndError({endLat: 48})).toBeNull();
});

it('names a misspelled optional field', () => {
  expect(findEndError({endLatitude: 48})).toContain('endLatitude');
});

it('rejects an instant that is not RFC 3339', () => {
  expect(findEndError({endAt: '17:00'})).toContain('date-time');
});
