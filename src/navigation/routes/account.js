import {ROUTES} from '../../constants/routes';
import {PrivacyScreen} from '../../screens/account/PrivacyScreen';
import {ProfileScreen} from '../../screens/account/ProfileScreen';

export const accountRoutes = [
  {name: ROUTES.profile, component: ProfileScreen, path: 'profile'},
  {name: ROUTES.privacy, component: PrivacyScreen, path: 'profile/privacy'},
];
