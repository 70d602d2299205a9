import {enqueueTimedCommand} from './enqueueTimedCommand';

/**
 * Sets the explanation of the user's own record. Blank `text` removes it.
 *
 * @param {'workDay' | 'visit'} entity
 */
export const explainRecord = (entity, record, text) =>
  enqueueTimedCommand(
    entity,
    'explainedAt',
    {action: 'explain', id: record.id, explanation: text.trim() || null},
    {earliestInstant: record.explainedAt},
  );
