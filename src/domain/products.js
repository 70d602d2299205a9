import {createSearch} from './search';

const RECENT_ORDER_COUNT = 5;

export const searchProducts = createSearch(({name, code, unit}) => [
  name,
  code,
  unit,
]);

/** Returns the ids of the products in the first few of `orders`. */
export function getRecentProductIds(orders) {
  const items = orders
    .slice(0, RECENT_ORDER_COUNT)
    .flatMap(order => order.items);
  return new Set(items.map(item => item.productId).filter(Boolean));
}

/** Moves the products with `recentIds` to the front, and otherwise keeps the order. */
export function sortRecentFirst(products, recentIds) {
  return [
    ...products.filter(({id}) => recentIds.has(id)),
    ...products.filter(({id}) => !recentIds.has(id)),
  ];
}
