import {ROUTES} from '../../constants/routes';
import {SyncScreen, useSyncCaption} from '../../screens/sync/SyncScreen';

export const syncRoutes = [
  {
    name: ROUTES.sync,
    getComponent: () => SyncScreen,
    path: 'sync',
    tile: {
      labelKey: 'sync:title',
      icon: 'cloud-sync-outline',
      tone: 'neutral',
      useCaption: useSyncCaption,
    },
  },
];
