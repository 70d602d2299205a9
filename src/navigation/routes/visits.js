import {ROUTES} from '../../constants/routes';
import {CheckInScreen} from '../../screens/visits/CheckInScreen';
import {CheckOutScreen} from '../../screens/visits/CheckOutScreen';
import {VisitDetailScreen} from '../../screens/visits/VisitDetailScreen';
import {VisitsScreen} from '../../screens/visits/VisitsScreen';

export const visitRoutes = [
  {
    name: ROUTES.visits,
    getComponent: () => VisitsScreen,
    path: 'visits',
    tile: {
      labelKey: 'visits:title',
      icon: 'store-marker-outline',
      tone: 'info',
      captionKey: 'visits:caption',
    },
  },
  {
    name: ROUTES.visitDetail,
    getComponent: () => VisitDetailScreen,
    path: 'visits/:visitId',
  },
  {
    name: ROUTES.checkIn,
    getComponent: () => CheckInScreen,
    path: 'check-in/:clientId?',
  },
  {
    name: ROUTES.checkOut,
    getComponent: () => CheckOutScreen,
    path: 'visits/:visitId/check-out',
  },
];
