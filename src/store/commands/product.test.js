import {createTestContext} from '../../../dev/testing/createTestContext';
import {selectActiveProducts} from '../selectors/product';
import {
  archiveProduct,
  createProduct,
  restoreProduct,
  updateProduct,
} from './product';

const FIELDS = {name: 'Cola', price: 14.4, unit: 'case', code: 'P-109'};

async function createContextWithProduct() {
  const context = await createTestContext({role: 'manager'});
  return {context, id: await context.dispatch(createProduct(FIELDS))};
}

it('sends only the changed fields of a product', async () => {
  const {context, id} = await createContextWithProduct();

  await context.dispatch(
    updateProduct({id, ...FIELDS}, {...FIELDS, price: 15}),
  );

  expect(context.server.appliedItems.at(-1).payload).toEqual({
    action: 'update',
    id,
    price: 15,
  });
});

it('removes an archived product from the catalogue', async () => {
  const {context, id} = await createContextWithProduct();

  await context.dispatch(archiveProduct(id));

  expect(context.select(selectActiveProducts)).toEqual([]);
});

it('returns a restored product to the catalogue', async () => {
  const {context, id} = await createContextWithProduct();
  await context.dispatch(archiveProduct(id));

  await context.dispatch(restoreProduct(id));

  expect(context.select(selectActiveProducts)).toMatchObject([FIELDS]);
});
