import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {TeamMapScreen} from '../../screens/teamMap/TeamMapScreen';

export const teamRoutes = [
  {
    name: ROUTES.team,
    getComponent: () => TeamMapScreen,
    path: 'team',
    roles: SUPERVISOR_ROLES,
    tab: {
      labelKey: 'team:title',
      icon: 'map-marker-account-outline',
      activeIcon: 'map-marker-account',
    },
  },
];
