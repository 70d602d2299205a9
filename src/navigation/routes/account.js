import {ROUTES} from '../../constants/routes';
import {PrivacyScreen} from '../../screens/account/PrivacyScreen';
import {ProfileScreen} from '../../screens/account/ProfileScreen';

export const accountRoutes = [
  {name: ROUTES.profile, getComponent: () => ProfileScreen, path: 'profile'},
  {
    name: ROUTES.privacy,
    getComponent: () => PrivacyScreen,
    path: 'profile/privacy',
  },
];
