import {enqueueCommand} from './enqueueCommand';
import {getEventTimestamp} from './workDay';

/**
 * Sets the explanation of the user's own record. Blank `text` removes it.
 *
 * @param {'workDay' | 'visit'} entity
 */
export const explainRecord = (entity, record, text) => dispatch =>
  dispatch(
    enqueueCommand(entity, {
      action: 'explain',
      id: record.id,
      explanation: text.trim() || null,
      explainedAt: dispatch(getEventTimestamp(record.explainedAt ?? 0)),
    }),
  );
