import {
  calculateClientRouteM,
  moveClient,
  optimizeClientOrder,
} from './clientOrder';

// A, B and C lie on one meridian, 1,112 m apart.
const A = {id: 'a', lat: 48, lng: 11};
const B = {id: 'b', lat: 48.01, lng: 11};
const C = {id: 'c', lat: 48.02, lng: 11};
const UNPINNED = {id: 'unpinned', lat: null, lng: null};

it('measures a route without the clients that have no pin', () => {
  expect(calculateClientRouteM([UNPINNED, A, C])).toBeCloseTo(2224, 0);
});

describe('optimizeClientOrder', () => {
  it('reports the distance that the new order saves', () => {
    expect(optimizeClientOrder([A, C, B])).toEqual({
      clientIds: ['a', 'b', 'c'],
      savedM: 1112,
    });
  });

  it('keeps the first client first without an origin', () => {
    expect(optimizeClientOrder([B, A, C]).clientIds[0]).toBe('b');
  });

  it('can move every client with an origin', () => {
    const origin = {lat: 48.03, lng: 11};

    expect(optimizeClientOrder([A, B, C], origin).clientIds).toEqual([
      'c',
      'b',
      'a',
    ]);
  });

  it('puts a client without a pin last', () => {
    expect(optimizeClientOrder([UNPINNED, A, B]).clientIds).toEqual([
      'a',
      'b',
      'unpinned',
    ]);
  });

  it('saves nothing when no client has a pin', () => {
    expect(optimizeClientOrder([UNPINNED])).toEqual({
      clientIds: ['unpinned'],
      savedM: 0,
    });
  });
});

it.each([
  ['c', 0, ['c', 'a', 'b']],
  ['a', 1, ['b', 'a', 'c']],
  ['a', 2, ['b', 'c', 'a']],
])('moves client %s to index %i', (clientId, index, expected) => {
  expect(moveClient(['a', 'b', 'c'], clientId, index)).toEqual(expected);
});
