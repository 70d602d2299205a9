import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {AttentionScreen} from '../../screens/attention/AttentionScreen';
import {EmployeeRankingScreen} from '../../screens/reports/EmployeeRankingScreen';
import {RankingScreen} from '../../screens/reports/RankingScreen';
import {ReportsScreen} from '../../screens/reports/ReportsScreen';

export const reportRoutes = [
  {
    name: ROUTES.attention,
    getComponent: () => AttentionScreen,
    path: 'attention',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.reports,
    getComponent: () => ReportsScreen,
    path: 'reports',
    tile: {
      labelKey: 'reports:title',
      icon: 'chart-bar',
      tone: 'info',
      captionKey: 'reports:caption',
    },
  },
  {
    name: ROUTES.employeeRanking,
    getComponent: () => EmployeeRankingScreen,
    path: 'reports/employees',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.userReport,
    getComponent: () => ReportsScreen,
    path: 'reports/employees/:userId',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.ranking,
    getComponent: () => RankingScreen,
    path: 'reports/rankings/:name',
  },
];
