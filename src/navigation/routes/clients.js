import {SUPERVISOR_ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {ClientDetailScreen} from '../../screens/clients/ClientDetailScreen';
import {ClientFormScreen} from '../../screens/clients/ClientFormScreen';
import {
  ClientsScreen,
  useClientsCaption,
} from '../../screens/clients/ClientsScreen';
import {ClientVisitsScreen} from '../../screens/clients/ClientVisitsScreen';

export const clientRoutes = [
  {
    name: ROUTES.clients,
    getComponent: () => ClientsScreen,
    path: 'clients',
    tab: {
      labelKey: 'clients:title',
      icon: 'storefront-outline',
      activeIcon: 'storefront',
    },
    tile: {
      labelKey: 'clients:title',
      icon: 'storefront-outline',
      tone: 'info',
      useCaption: useClientsCaption,
    },
  },
  {
    name: ROUTES.clientForm,
    getComponent: () => ClientFormScreen,
    path: 'client-form/:clientId?',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.clientDetail,
    getComponent: () => ClientDetailScreen,
    path: 'clients/:clientId',
  },
  {
    name: ROUTES.clientVisits,
    getComponent: () => ClientVisitsScreen,
    path: 'clients/:clientId/visits',
  },
];
