/** Creates the command function of an entity that is created, updated, archived and restored. */
export function createArchivableCommandFunction(defaultFields) {
  return function applyArchivableCommand(record, {action, ...fields}) {
    switch (action) {
      case 'create':
        return record ?? {...defaultFields, archived: false, ...fields};
      case 'update':
        return record && {...record, ...fields};
      default:
        return record && {...record, archived: action === 'archive'};
    }
  };
}
