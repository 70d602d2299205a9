import {getChangedFields} from '../../domain/changedFields';
import {enqueueCommand} from './enqueueCommand';

export const updateCompany = (company, fields) =>
  enqueueCommand('company', {
    action: 'update',
    id: company.id,
    ...getChangedFields(company, fields),
  });
