import {getTabRoutes, getTileRoutes} from './menus';

const TEST_ROUTES = [
  {name: 'More'},
  {name: 'Home'},
  {name: 'Clients'},
  {name: 'Sync'},
  {name: 'Team', roles: ['manager', 'admin']},
  {name: 'Users', roles: ['admin']},
];

const getNames = routes => routes.map(route => route.name);

it.each([
  ['employee', ['Home', 'Clients', 'More']],
  ['manager', ['Home', 'Team', 'More']],
  ['admin', ['Home', 'Team', 'More']],
])('gives the %s role the tabs %j', (role, expected) => {
  expect(getNames(getTabRoutes(TEST_ROUTES, role))).toEqual(expected);
});

it.each([
  ['employee', ['Sync']],
  ['manager', ['Clients', 'Sync']],
  ['admin', ['Clients', 'Users', 'Sync']],
])('gives the %s role the tiles %j', (role, expected) => {
  expect(getNames(getTileRoutes(TEST_ROUTES, role))).toEqual(expected);
});
