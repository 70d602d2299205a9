import assert from 'node:assert/strict';
import {applyItems} from '../../src/domain/commands/applyCommand';

export const getCommandName = ({entity, payload}) =>
  `${entity}.${payload.action}`;

export const describeItem = item =>
  `item ${item.id} ${getCommandName(item)} ${item.payload.id}`;

export const indexById = (records = []) =>
  Object.fromEntries(records.map(record => [record.id, record]));

/**
 * The expected side of every invariant: each item that a phone has shown as
 * saved, and the server's first result for it. No fault affects it.
 */
export function createItemLog({initialRecords, getTime, trace}) {
  const itemsById = new Map();
  const appliedItems = [];

  const recordIds = Object.values(initialRecords).flatMap(records =>
    records.map(({id}) => id),
  );

  /** The records, by id, that result from applying each applied item once. */
  const predictRecords = entity =>
    applyItems(entity, indexById(initialRecords[entity]), appliedItems);

  return {
    predictRecords,

    /** In the order in which the server applied them. */
    appliedItems,

    listItems: () => [...itemsById.values()],

    addItem(phoneName, {id, sequence, entity, payload, context}) {
      if (!itemsById.has(id)) {
        itemsById.set(id, {id, sequence, entity, payload, context, phoneName});
        recordIds.push(payload.replacementId ?? payload.id);
        trace.addLine(
          phoneName,
          `saved item ${id} ${entity} ${JSON.stringify(payload)}`,
        );
      }
    },

    addResult(result) {
      const item = itemsById.get(result.id);
      const outcome = result.error
        ? `rejected ${result.error.code}`
        : 'applied';
      trace.addLine('server', `${describeItem(item)} ${outcome}`);
      if (item.result) {
        assert.deepEqual(
          result,
          item.result,
          `${describeItem(item)} got another result when it was resent`,
        );
        return;
      }
      Object.assign(item, {
        result,
        receivedAtMs: getTime(),
        earlierAppliedCount: appliedItems.length,
      });
      trace.countEvent(
        result.error ? outcome : `applied ${getCommandName(item)}`,
      );
      if (!result.error) {
        appliedItems.push(item);
      }
    },

    /** Notes that the user chose to retry or discard a rejected item. */
    markDismissed(itemId) {
      itemsById.get(itemId).isDismissed = true;
    },

    getCreationIndex: record => recordIds.indexOf(record.id),

    isErased: userId => Boolean(predictRecords('user')[userId]?.erasedAt),
  };
}
