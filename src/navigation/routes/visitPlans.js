import {ROUTES} from '../../constants/routes';
import {TodayRouteScreen} from '../../screens/visitPlans/TodayRouteScreen';
import {VisitPlansScreen} from '../../screens/visitPlans/VisitPlansScreen';
import {WeekdayPlanScreen} from '../../screens/visitPlans/WeekdayPlanScreen';
import {WeekPlanScreen} from '../../screens/visitPlans/WeekPlanScreen';

export const visitPlanRoutes = [
  {
    name: ROUTES.visitPlans,
    component: VisitPlansScreen,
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
    component: WeekPlanScreen,
    path: 'visit-plans/:userId',
  },
  {
    name: ROUTES.weekdayPlan,
    component: WeekdayPlanScreen,
    path: 'visit-plans/:userId/:weekday',
  },
  {name: ROUTES.todayRoute, component: TodayRouteScreen, path: 'route'},
];
