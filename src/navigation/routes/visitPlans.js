import {ROUTES} from '../../constants/routes';
import {TodayRouteScreen} from '../../screens/visitPlans/TodayRouteScreen';
import {VisitPlansScreen} from '../../screens/visitPlans/VisitPlansScreen';
import {WeekdayPlanScreen} from '../../screens/visitPlans/WeekdayPlanScreen';
import {WeekPlanScreen} from '../../screens/visitPlans/WeekPlanScreen';

export const visitPlanRoutes = [
  {
    name: ROUTES.visitPlans,
    getComponent: () => VisitPlansScreen,
    path: 'visit-plans',
    tile: {
      labelKey: 'visitPlans:title',
      captionKey: 'visitPlans:caption',
      icon: 'calendar-week-outline',
      tone: 'info',
    },
  },
  {
    name: ROUTES.visitPlan,
    getComponent: () => WeekPlanScreen,
    path: 'visit-plans/:userId',
  },
  {
    name: ROUTES.weekdayPlan,
    getComponent: () => WeekdayPlanScreen,
    path: 'visit-plans/:userId/:weekday',
  },
  {
    name: ROUTES.todayRoute,
    getComponent: () => TodayRouteScreen,
    path: 'route',
  },
];
