import {
  archiveClient,
  createClient,
  restoreClient,
  updateClient,
} from '../../../src/store/commands/client';
import {updateCompany} from '../../../src/store/commands/company';
import {
  archiveProduct,
  createProduct,
  restoreProduct,
  updateProduct,
} from '../../../src/store/commands/product';
import {createWorkSchedule} from '../../../src/store/commands/workSchedule';
import {SCHEDULE} from '../createCompany';
import {requireAdmin, requireRecord, requireSupervisor} from './conditions';

const createEditAction = (entity, createThunk) =>
  requireSupervisor(requireRecord(entity, () => true, createThunk));

export const CLIENT_ACTIONS = {
  createClient: requireSupervisor(({createText}) =>
    createClient({name: createText(), lat: 48, lng: 11}),
  ),

  renameClient: createEditAction('client', (client, {createText}) =>
    updateClient(client, {name: createText()}),
  ),

  archiveOrRestoreClient: createEditAction('client', ({id, archived}) =>
    archived ? restoreClient(id) : archiveClient(id),
  ),
};

export const PRODUCT_ACTIONS = {
  createProduct: requireSupervisor(({createText}) =>
    createProduct({name: createText(), price: 2.5}),
  ),

  repriceProduct: createEditAction('product', (product, {random}) =>
    updateProduct(product, {price: random.getInteger(1, 999)}),
  ),

  archiveOrRestoreProduct: createEditAction('product', ({id, archived}) =>
    archived ? restoreProduct(id) : archiveProduct(id),
  ),
};

export const COMPANY_ACTIONS = {
  renameCompany: requireAdmin(({createText, pickRecord}) =>
    updateCompany(pickRecord('company'), {name: createText()}),
  ),

  changeWorkHours: requireAdmin(({random}) =>
    createWorkSchedule({
      ...SCHEDULE,
      workEnd: random.pickItem(['10:00', '17:00', '20:00']),
    }),
  ),
};
