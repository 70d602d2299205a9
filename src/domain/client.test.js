import {
  findPhoneNumber,
  getClientDistanceM,
  searchClients,
  sortClientsByDistance,
} from './client';

const POSITION = {lat: 48, lng: 11};
const near = {name: 'Café Aurora', code: 'C-0042', lat: 48.01, lng: 11};
const far = {name: 'Harbor Market', code: null, lat: 48.02, lng: 11};
const unpinned = {name: 'Imported Kiosk', code: null, lat: null, lng: null};

describe('searchClients', () => {
  it('finds a client by its code', () => {
    expect(searchClients([near, far], '0042')).toEqual([near]);
  });
});

describe('getClientDistanceM', () => {
  it('rounds to whole metres', () => {
    expect(getClientDistanceM(near, POSITION)).toBe(1112);
  });

  it('is null for a client without a pin', () => {
    expect(getClientDistanceM(unpinned, POSITION)).toBeNull();
  });
});

describe('sortClientsByDistance', () => {
  it('puts the nearest first and clients without a pin last', () => {
    expect(sortClientsByDistance([unpinned, far, near], POSITION)).toEqual([
      near,
      far,
      unpinned,
    ]);
  });
});

describe('findPhoneNumber', () => {
  it.each([
    ['Rosa Díaz, +34 612 34 56 78', '+34612345678'],
    ['(415) 555-0132 (mornings)', '4155550132'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['555 0132 / 555 0133', '5550132'],
    ['Counter 12, ask for Ali', null],
    [null, null],
  ])('reads %s as %s', (contact, expected) => {
    expect(findPhoneNumber(contact)).toBe(expected);
  });
});
