const DEFAULT_FIELDS = {
  code: null,
  contact: null,
  addressLine: null,
  openingBalance: null,
  openingBalanceDate: null,
  archived: false,
};

export function applyClientCommand(client, {action, ...fields}) {
  switch (action) {
    case 'create':
      return client ?? {...DEFAULT_FIELDS, ...fields};
    case 'update':
      return client && {...client, ...fields};
    default:
      return client && {...client, archived: action === 'archive'};
  }
}
