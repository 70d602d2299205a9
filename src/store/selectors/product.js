import {createSelector} from '@reduxjs/toolkit';
import {sortByName} from '../../domain/sorting';
import {selectRecordList} from './records';

const createProductSelector = isArchived =>
  createSelector([state => selectRecordList(state, 'product')], products =>
    sortByName(products.filter(product => product.archived === isArchived)),
  );

export const selectActiveProducts = createProductSelector(false);

export const selectArchivedProducts = createProductSelector(true);
