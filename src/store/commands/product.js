import {v7 as uuidv7} from 'uuid';
import {getChangedFields} from '../../domain/changedFields';
import {enqueueCommand} from './enqueueCommand';

export const createProduct = fields =>
  enqueueCommand('product', {action: 'create', id: uuidv7(), ...fields});

/** Sends only the `fields` that differ from `product`'s. */
export const updateProduct = (product, fields) =>
  enqueueCommand('product', {
    action: 'update',
    id: product.id,
    ...getChangedFields(product, fields),
  });

export const archiveProduct = id =>
  enqueueCommand('product', {action: 'archive', id});

export const restoreProduct = id =>
  enqueueCommand('product', {action: 'restore', id});
