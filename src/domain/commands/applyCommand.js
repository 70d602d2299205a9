import {COMMAND_EFFECTS, COMMAND_FUNCTIONS} from '.';

/** Predicts the record that the server stores for a command. */
export function applyCommand(entity, payload, context, record) {
  const applyEntityCommand = COMMAND_FUNCTIONS[entity];
  return applyEntityCommand
    ? applyEntityCommand(record, payload, context)
    : record;
}

function listEffectsOn(entity) {
  return COMMAND_EFFECTS.filter(effect => effect.targetEntity === entity);
}

/** The entities whose commands can change records of `entity`. */
export function listSourceEntities(entity) {
  return [entity, ...listEffectsOn(entity).map(effect => effect.entity)];
}

/**
 * Folds `items`, in order, over the records of `entity`.
 *
 * @param {import('../syncItems').SyncItem[]} items
 * @param {typeof applyCommand} applyToRecord Lets a caller memoize each step.
 */
export function applyItems(
  entity,
  confirmedRecordsById,
  items,
  applyToRecord = applyCommand,
) {
  const effects = listEffectsOn(entity);
  const recordsById = {...confirmedRecordsById};

  function setRecord(id, record) {
    if (record) {
      recordsById[id] = record;
    } else {
      delete recordsById[id];
    }
  }

  for (const {entity: itemEntity, payload, context} of items) {
    if (itemEntity === entity) {
      const record = recordsById[payload.id];
      setRecord(payload.id, applyToRecord(entity, payload, context, record));
    }
    for (const effect of effects) {
      if (effect.entity === itemEntity && effect.action === payload.action) {
        effect
          .getChangedRecords(recordsById, payload, context)
          .forEach(record => setRecord(record.id, record));
      }
    }
  }
  return recordsById;
}
