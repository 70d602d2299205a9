/** Picks the `fields` whose primitive values differ from `record`'s, for an `update` command. */
export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== record[name]),
  );
}
