import {ROUTES} from '../../constants/routes';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {SyncScreen} from '../../screens/sync/SyncScreen';

const useSyncCaption = () => useSyncSummary().label;

export const syncRoutes = [
  {
    name: ROUTES.sync,
    component: SyncScreen,
    path: 'sync',
    tile: {
      labelKey: 'sync:title',
      icon: 'cloud-sync-outline',
      tone: 'neutral',
      useCaption: useSyncCaption,
    },
  },
];
