import {ROLES} from '../constants/roles';
import {ROUTES} from '../constants/routes';

const SUPERVISOR_TAB_NAMES = [
  ROUTES.home,
  ROUTES.team,
  ROUTES.approvals,
  ROUTES.orders,
  ROUTES.more,
];

const TAB_NAMES_BY_ROLE = {
  [ROLES.employee]: [
    ROUTES.home,
    ROUTES.clients,
    ROUTES.tasks,
    ROUTES.orders,
    ROUTES.more,
  ],
  [ROLES.manager]: SUPERVISOR_TAB_NAMES,
  [ROLES.admin]: SUPERVISOR_TAB_NAMES,
};

const TILE_NAMES = [
  ROUTES.clients,
  ROUTES.tasks,
  ROUTES.myDay,
  ROUTES.visits,
  ROUTES.payments,
  ROUTES.balances,
  ROUTES.dispatches,
  ROUTES.attendance,
  ROUTES.reports,
  ROUTES.products,
  ROUTES.visitPlans,
  ROUTES.users,
  ROUTES.company,
  ROUTES.deletionRequests,
  ROUTES.sync,
];

function findRoutes(routes, names) {
  return names.flatMap(name => routes.filter(route => route.name === name));
}

export function canOpenRoute(route, role) {
  return route.roles?.includes(role) ?? true;
}

/** The routes of a role's tab bar, in order. */
export function getTabRoutes(routes, role) {
  return findRoutes(routes, TAB_NAMES_BY_ROLE[role]);
}

/** The routes of a role's More grid, in order: those it may open and has no tab for. */
export function getTileRoutes(routes, role) {
  const names = TILE_NAMES.filter(
    name => !TAB_NAMES_BY_ROLE[role].includes(name),
  );
  return findRoutes(routes, names).filter(route => canOpenRoute(route, role));
}
