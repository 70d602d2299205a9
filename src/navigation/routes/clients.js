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
    component: ClientsScreen,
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
    component: ClientFormScreen,
    path: 'client-form/:clientId?',
    roles: SUPERVISOR_ROLES,
  },
  {
    name: ROUTES.clientDetail,
    component: ClientDetailScreen,
    path: 'clients/:clientId',
  },
  {
    name: ROUTES.clientVisits,
    component: ClientVisitsScreen,
    path: 'clients/:clientId/visits',
  },
];
