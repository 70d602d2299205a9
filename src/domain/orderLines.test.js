import {createOrderItem} from '../../dev/testing/salesRecords';
import {
  appendItems,
  removeLine,
  repeatOrder,
  setProductQty,
  toItems,
  toLines,
} from './orderLines';

const COLA = {id: 'cola', name: 'Cola', price: 15, archived: false};
const COLA_ITEM = {
  productId: 'cola',
  product: 'Old cola',
  qty: 2,
  unitPrice: 14,
};

it('leaves a line with quantity 0 out of the items', () => {
  expect(toItems(toLines([createOrderItem({qty: 0}), COLA_ITEM]))).toEqual([
    COLA_ITEM,
  ]);
});

it('keeps keys unique after a removal', () => {
  const lines = removeLine(toLines([COLA_ITEM, COLA_ITEM]), 1);

  expect(appendItems(lines, [COLA_ITEM]).map(line => line.key)).toEqual([2, 3]);
});

describe('setProductQty', () => {
  it('copies the name and price into a new line', () => {
    expect(setProductQty([], COLA, 1)).toMatchObject([
      {productId: 'cola', product: 'Cola', qty: 1, unitPrice: 15},
    ]);
  });

  it('keeps the price of an existing line', () => {
    expect(setProductQty(toLines([COLA_ITEM]), COLA, 5)).toMatchObject([
      {qty: 5, unitPrice: 14},
    ]);
  });

  it('removes the line at quantity 0', () => {
    expect(setProductQty(toLines([COLA_ITEM]), COLA, 0)).toEqual([]);
  });
});

describe('repeatOrder', () => {
  it("takes a catalogue product's current name and price", () => {
    expect(repeatOrder([], {items: [COLA_ITEM]}, {cola: COLA})).toMatchObject([
      {product: 'Cola', qty: 2, unitPrice: 15},
    ]);
  });

  it('copies a free-text item', () => {
    expect(repeatOrder([], {items: [createOrderItem()]}, {})).toMatchObject([
      {product: 'Iced tea', qty: 3, unitPrice: 2.5},
    ]);
  });

  it('leaves out an archived product', () => {
    expect(
      repeatOrder([], {items: [COLA_ITEM]}, {cola: {...COLA, archived: true}}),
    ).toEqual([]);
  });

  it('keeps the quantity of a product already on the form', () => {
    const lines = toLines([{...COLA_ITEM, qty: 9}]);

    expect(
      repeatOrder(lines, {items: [COLA_ITEM]}, {cola: COLA}),
    ).toMatchObject([{qty: 9}]);
  });
});
