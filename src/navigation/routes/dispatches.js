import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {DispatchDetailScreen} from '../../screens/dispatches/DispatchDetailScreen';
import {
  DispatchesScreen,
  useDispatchesCaption,
} from '../../screens/dispatches/DispatchesScreen';
import {DispatchFormScreen} from '../../screens/dispatches/DispatchFormScreen';
import {DispatchMapScreen} from '../../screens/dispatches/DispatchMapScreen';
import {StopScreen} from '../../screens/dispatches/StopScreen';

export const dispatchRoutes = [
  {
    name: ROUTES.dispatches,
    getComponent: () => DispatchesScreen,
    path: 'dispatches',
    tile: {
      labelKey: 'dispatches:title',
      icon: 'truck-outline',
      tone: 'warning',
      useCaption: useDispatchesCaption,
    },
  },
  {
    name: ROUTES.dispatchForm,
    getComponent: () => DispatchFormScreen,
    path: 'dispatches/new',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.dispatchDetail,
    getComponent: () => DispatchDetailScreen,
    path: 'dispatches/:dispatchId',
  },
  {
    name: ROUTES.dispatchMap,
    getComponent: () => DispatchMapScreen,
    path: 'dispatches/:dispatchId/map',
  },
  {
    name: ROUTES.dispatchStop,
    getComponent: () => StopScreen,
    path: 'dispatches/:dispatchId/stops/:seq',
  },
];
