import {ADMIN_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {
  DeletionRequestsScreen,
  useDeletionRequestsCaption,
} from '../../screens/deletion/DeletionRequestsScreen';
import {UserDetailScreen} from '../../screens/users/UserDetailScreen';
import {UserFormScreen} from '../../screens/users/UserFormScreen';
import {UsersScreen, useUsersCaption} from '../../screens/users/UsersScreen';

export const userRoutes = [
  {
    name: ROUTES.users,
    getComponent: () => UsersScreen,
    path: 'users',
    roles: ADMIN_ROLES,
    tile: {
      labelKey: 'users:title',
      icon: 'account-group-outline',
      tone: 'success',
      useCaption: useUsersCaption,
    },
  },
  {
    name: ROUTES.userForm,
    getComponent: () => UserFormScreen,
    path: 'users/edit/:userId?',
    roles: ADMIN_ROLES,
  },
  {
    name: ROUTES.userDetail,
    getComponent: () => UserDetailScreen,
    path: 'users/:userId',
    roles: ADMIN_ROLES,
  },
  {
    name: ROUTES.deletionRequests,
    getComponent: () => DeletionRequestsScreen,
    path: 'deletion-requests',
    roles: ADMIN_ROLES,
    tile: {
      labelKey: 'deletion:title',
      icon: 'account-remove-outline',
      tone: 'error',
      useCaption: useDeletionRequestsCaption,
    },
  },
];
