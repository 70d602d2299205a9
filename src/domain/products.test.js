import {getRecentProductIds, searchProducts, sortRecentFirst} from './products';

const COLA = {id: 'cola', name: 'Cola', code: 'P-109', unit: null};
const JUICE = {id: 'juice', name: 'Açaí juice', code: null, unit: 'case'};

const createOrderOf = productId => ({items: [{productId}]});

it.each([
  ['acai', [JUICE]],
  ['p-109', [COLA]],
  ['null', []],
])('searches the catalogue for "%s"', (query, expected) => {
  expect(searchProducts([COLA, JUICE], query)).toEqual(expected);
});

it("lists the products of a client's recent orders first", () => {
  const recentIds = getRecentProductIds([createOrderOf('juice')]);

  expect(sortRecentFirst([COLA, JUICE], recentIds)).toEqual([JUICE, COLA]);
});

it('counts only the last five orders as recent', () => {
  const orders = [
    ...Array(5).fill(createOrderOf('cola')),
    createOrderOf('juice'),
  ];

  expect(getRecentProductIds(orders)).toEqual(new Set(['cola']));
});
