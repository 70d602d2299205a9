import {accountRoutes} from './account';
import {attendanceRoutes} from './attendance';
import {clientRoutes} from './clients';
import {companyRoutes} from './company';
import {dispatchRoutes} from './dispatches';
import {homeRoutes} from './home';
import {reportRoutes} from './reports';
import {salesRoutes} from './sales';
import {spreadsheetRoutes} from './spreadsheets';
import {syncRoutes} from './sync';
import {taskRoutes} from './tasks';
import {teamRoutes} from './team';
import {timelineRoutes} from './timeline';
import {userRoutes} from './users';
import {visitPlanRoutes} from './visitPlans';
import {visitRoutes} from './visits';
import {workDayRoutes} from './workDay';

/**
 * @typedef {object} Route
 * @property {string} name A value of `ROUTES`.
 * @property {() => React.ComponentType} getComponent Metro evaluates a module at
 *   its first use, which this function defers until the screen opens. A module
 *   that exports a hook of `tab` or `tile` is evaluated at launch.
 * @property {string} path The deep link, after `fieldstride://`.
 * @property {string[]} [roles] Other roles see "Access denied".
 * @property {{labelKey: string, icon: string, activeIcon?: string, useBadgeCount?: () => number}} [tab]
 *   Required of a route that menus.js lists as a tab.
 * @property {{labelKey: string, icon: string, tone: string, captionKey?: string, useCaption?: () => string}} [tile]
 *   Required of a route that menus.js lists in the More grid.
 */

/** @type {Route[]} */
export const signedInRoutes = [
  ...accountRoutes,
  ...attendanceRoutes,
  ...clientRoutes,
  ...companyRoutes,
  ...dispatchRoutes,
  ...homeRoutes,
  ...reportRoutes,
  ...salesRoutes,
  ...spreadsheetRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...timelineRoutes,
  ...userRoutes,
  ...visitPlanRoutes,
  ...visitRoutes,
  ...workDayRoutes,
];
