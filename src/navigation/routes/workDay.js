import {ROUTES} from '../../constants/routes';
import {CorrectDayEndScreen} from '../../screens/workDay/CorrectDayEndScreen';
import {StartDayScreen} from '../../screens/workDay/StartDayScreen';
import {TransferTrackingScreen} from '../../screens/workDay/TransferTrackingScreen';

export const workDayRoutes = [
  {
    name: ROUTES.startDay,
    getComponent: () => StartDayScreen,
    path: 'start-day',
  },
  {
    name: ROUTES.transferTracking,
    getComponent: () => TransferTrackingScreen,
    path: 'transfer-tracking',
  },
  {
    name: ROUTES.correctDayEnd,
    getComponent: () => CorrectDayEndScreen,
    path: 'end-time/:date',
  },
];
