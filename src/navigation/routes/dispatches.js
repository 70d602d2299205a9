import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {DispatchDetailScreen} from '../../screens/dispatches/DispatchDetailScreen';
import {DispatchesScreen} from '../../screens/dispatches/DispatchesScreen';
import {DispatchFormScreen} from '../../screens/dispatches/DispatchFormScreen';
import {DispatchMapScreen} from '../../screens/dispatches/DispatchMapScreen';
import {StopScreen} from '../../screens/dispatches/StopScreen';
import {selectDispatchCount} from '../../store/selectors/dispatch';

function useCaption() {
  const {t} = useTranslation('dispatches');
  const plannedCount = useSelector(state =>
    selectDispatchCount(state, 'planned'),
  );
  const startedCount = useSelector(state =>
    selectDispatchCount(state, 'inProgress'),
  );
  return startedCount > 0
    ? t('caption.inProgress', {count: startedCount})
    : t('caption.planned', {count: plannedCount});
}

export const dispatchRoutes = [
  {
    name: ROUTES.dispatches,
    component: DispatchesScreen,
    path: 'dispatches',
    tile: {
      labelKey: 'dispatches:title',
      icon: 'truck-outline',
      tone: 'warning',
      useCaption,
    },
  },
  {
    name: ROUTES.dispatchForm,
    component: DispatchFormScreen,
    path: 'dispatches/new',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.dispatchDetail,
    component: DispatchDetailScreen,
    path: 'dispatches/:dispatchId',
  },
  {
    name: ROUTES.dispatchMap,
    component: DispatchMapScreen,
    path: 'dispatches/:dispatchId/map',
  },
  {
    name: ROUTES.dispatchStop,
    component: StopScreen,
    path: 'dispatches/:dispatchId/stops/:seq',
  },
];
