import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {TimelineScreen} from '../../screens/timeline/TimelineScreen';
import {TimelineViewsScreen} from '../../screens/timeline/TimelineViewsScreen';

export const timelineRoutes = [
  {
    name: ROUTES.myDay,
    getComponent: () => TimelineScreen,
    path: 'my-day/:date?',
    tile: {
      labelKey: 'timeline:myDay',
      icon: 'map-marker-path',
      tone: 'success',
      captionKey: 'timeline:caption',
    },
  },
  {
    name: ROUTES.dayTimeline,
    getComponent: () => TimelineScreen,
    path: 'timeline/:userId/:date?',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.timelineViews,
    getComponent: () => TimelineViewsScreen,
    path: 'profile/timeline-views',
  },
];
