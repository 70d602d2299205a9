/**
 * An item on the order form. A line whose `qty` is 0 stays on the form, so that
 * one tap too many removes nothing, and is left out of the order.
 *
 * @typedef {object} OrderLine
 * @property {number} key Unique within the form.
 * @property {string | null} productId Null for free text.
 * @property {string} product
 * @property {number} qty
 * @property {number} unitPrice
 * @property {number} [assignedQty] The highest `qty` of an allocation's line.
 */

const getProductKey = ({productId, product}) => productId ?? product;

const createCatalogueItem = (product, qty) => ({
  productId: product.id,
  product: product.name,
  qty,
  unitPrice: product.price,
});

/** @returns {OrderLine[]} */
export function appendItems(lines, items) {
  const firstKey = (lines.at(-1)?.key ?? 0) + 1;
  return [
    ...lines,
    ...items.map((item, index) => ({...item, key: firstKey + index})),
  ];
}

export const toLines = items => appendItems([], items);

const isIncluded = line => line.qty > 0;

export const countItems = lines => lines.filter(isIncluded).length;

export function toItems(lines) {
  return lines
    .filter(isIncluded)
    .map(({productId, product, qty, unitPrice}) => ({
      productId,
      product,
      qty,
      unitPrice,
    }));
}

export function updateLine(lines, key, changes) {
  return lines.map(line => (line.key === key ? {...line, ...changes} : line));
}

export function removeLine(lines, key) {
  return lines.filter(line => line.key !== key);
}

/** Adds, changes or, with a `qty` of 0, removes the line of a catalogue product. */
export function setProductQty(lines, product, qty) {
  const line = lines.find(({productId}) => productId === product.id);
  if (qty === 0) {
    return removeLine(lines, line?.key);
  }
  return line
    ? updateLine(lines, line.key, {qty})
    : appendItems(lines, [createCatalogueItem(product, qty)]);
}

/**
 * Appends the items of `order` that `lines` lacks. Catalogue products take their
 * current name and price, and archived ones are left out.
 */
export function repeatOrder(lines, order, productsById) {
  const presentKeys = new Set(lines.map(getProductKey));
  const items = toItems(order.items)
    .filter(item => !presentKeys.has(getProductKey(item)))
    .filter(item => !productsById[item.productId]?.archived)
    .map(item => {
      const product = productsById[item.productId];
      return product ? createCatalogueItem(product, item.qty) : item;
    });
  return appendItems(lines, items);
}
