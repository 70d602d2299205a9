import {createArchivableCommandFunction} from './archivable';

export const applyProductCommand = createArchivableCommandFunction({
  code: null,
  unit: null,
});
