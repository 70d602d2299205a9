export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;

/** The fields that a column can be mapped to. A new record needs the required ones. */
const IMPORT_FIELDS = {
  clients: [
    {name: 'name', isRequired: true},
    {name: 'code'},
    {name: 'addressLine'},
    {name: 'contact'},
    {name: 'lat'},
    {name: 'lng'},
    {name: 'openingBalance'},
    {name: 'openingBalanceDate', dependsOn: 'openingBalance'},
  ],
  products: [
    {name: 'name', isRequired: true},
    {name: 'price', isRequired: true},
    {name: 'code'},
    {name: 'unit'},
  ],
  users: [
    {name: 'name', isRequired: true},
    {name: 'lastName'},
    {name: 'email', isRequired: true},
    {name: 'role'},
    {name: 'managerEmail'},
  ],
};

/** Omits an unmapped field whose `dependsOn` field is unmapped too. */
export function listVisibleFields(entity, mapping) {
  return IMPORT_FIELDS[entity].filter(
    ({name, dependsOn}) => !dependsOn || mapping[dependsOn] || mapping[name],
  );
}

/** Returns the name of a field that the server needs a column for, if any. */
export function findUnmappedField(report) {
  return report.errors.find(error => error.code === 'unmappedField')?.field;
}
