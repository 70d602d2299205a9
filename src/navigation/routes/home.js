import {ROUTES} from '../../constants/routes';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {MoreScreen} from '../../screens/more/MoreScreen';

export const homeRoutes = [
  {
    name: ROUTES.home,
    getComponent: () => HomeScreen,
    path: 'home',
    tab: {
      labelKey: 'common:home.title',
      icon: 'home-variant-outline',
      activeIcon: 'home-variant',
    },
  },
  {
    name: ROUTES.more,
    getComponent: () => MoreScreen,
    path: 'more',
    tab: {
      labelKey: 'common:more.title',
      icon: 'view-grid-outline',
      activeIcon: 'view-grid',
    },
  },
];
