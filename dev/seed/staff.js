const createPerson = (name, role, details) => ({
  name,
  role,
  email: `${name.split(' ')[0].toLowerCase()}@bluewater.example`,
  ...details,
});

/** `territory` is the grid point around which the employee's clients are. */
const createEmployee = (name, managerKey, [x, y], details) =>
  createPerson(name, 'employee', {managerKey, territory: {x, y}, ...details});

// A manager is listed before their reports. Today every employee is on duty,
// except those with `isOffDutyToday`.
export const STAFF = {
  daniel: createPerson('Daniel Reyes', 'admin'),
  grace: createPerson('Grace Lin', 'manager', {managerKey: 'daniel'}),
  omar: createPerson('Omar Haddad', 'manager', {managerKey: 'daniel'}),
  maya: createEmployee('Maya Okafor', 'grace', [0, 0]),
  priya: createEmployee('Priya Nair', 'grace', [12, 12]),
  luis: createEmployee('Luis Soto', 'grace', [0, -12]),
  ana: createEmployee('Ana Kovac', 'grace', [-12, -12]),
  tomas: createEmployee('Tomas Berg', 'grace', [12, -12], {
    signalLossTime: '10:34',
  }),
  noah: createEmployee('Noah Fischer', 'grace', [0, 4], {isOffDutyToday: true}),
  elena: createEmployee('Elena Rossi', 'grace', [-12, 0], {
    isOffDutyToday: true,
  }),
  kenji: createEmployee('Kenji Mori', 'omar', [-12, 12]),
  zara: createEmployee('Zara Ahmed', 'omar', [12, 0]),
};
