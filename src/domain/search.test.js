import {createSearch, normalizeText} from './search';

describe('normalizeText', () => {
  it.each([
    ['CAFÉ Peña', 'cafe pena'],
    ['Cafe\u0301', 'cafe'],
    ['Tromsø Bærum', 'tromso baerum'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İzmir Çarşı', 'izmir carsi'],
    ['Joe’s', 'joes'],
    ['東京', '東京'],
  ])('normalizes %s to %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('createSearch', () => {
  const cafe = {name: 'Café Aurora', addressLine: '2 Station Square'};
  const market = {name: 'Harbor Market (North)', addressLine: null};
  const searchShops = createSearch(shop => [shop.name, shop.addressLine]);

  it('finds an accented name from a query without accents', () => {
    expect(searchShops([cafe, market], 'CAFE')).toEqual([cafe]);
  });

  it('finds a plain name from an accented query', () => {
    expect(searchShops([cafe, market], 'hárbor')).toEqual([market]);
  });

  it('matches words in any order and any field', () => {
    expect(searchShops([cafe, market], 'station auro')).toEqual([cafe]);
  });

  it('requires every word to match', () => {
    expect(searchShops([cafe, market], 'aurora market')).toEqual([]);
  });

  it('returns every item for a blank query', () => {
    expect(searchShops([cafe, market], '  ')).toEqual([cafe, market]);
  });

  it('does not match an absent field as the word "null"', () => {
    expect(searchShops([cafe, market], 'null')).toEqual([]);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchShops([cafe, market], '(north')).toEqual([market]);
  });

  it('narrows the result when the query is extended', () => {
    const shops = [cafe, market];
    searchShops(shops, 'a');

    expect(searchShops(shops, 'au')).toEqual([cafe]);
  });

  it('widens the result when the query is shortened', () => {
    const shops = [cafe, market];
    searchShops(shops, 'au');

    expect(searchShops(shops, 'a')).toEqual([cafe, market]);
  });

  it('reuses the earlier result when a character is deleted', () => {
    const shops = [cafe, market];
    const matches = searchShops(shops, 'a');
    searchShops(shops, 'au');

    expect(searchShops(shops, 'a')).toBe(matches);
  });

  it('returns the same result after any earlier queries', () => {
    const shops = [cafe, market];
    const queries = ['', 'a', 'a ', 'a u', 'a k', 'au', 'au a', 'ar', 'ar k'];
    const sequence = queries.flatMap(first =>
      queries.flatMap(second => [first, second]),
    );
    const searchWithoutCache = query => searchShops([...shops], query);

    expect(sequence.map(query => searchShops(shops, query))).toEqual(
      sequence.map(searchWithoutCache),
    );
  });

  it('finds an item that was added since the last query', () => {
    searchShops([market], 'a');

    expect(searchShops([market, cafe], 'au')).toEqual([cafe]);
  });
});
