import {createArchivableCommandFunction} from './archivable';

export const applyClientCommand = createArchivableCommandFunction({
  code: null,
  contact: null,
  addressLine: null,
  openingBalance: null,
  openingBalanceDate: null,
});
