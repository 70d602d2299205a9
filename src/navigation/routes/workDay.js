import {ROUTES} from '../../constants/routes';
import {CorrectDayEndScreen} from '../../screens/workDay/CorrectDayEndScreen';
import {StartDayScreen} from '../../screens/workDay/StartDayScreen';
import {TransferTrackingScreen} from '../../screens/workDay/TransferTrackingScreen';

export const workDayRoutes = [
  {name: ROUTES.startDay, component: StartDayScreen, path: 'start-day'},
  {
    name: ROUTES.transferTracking,
    component: TransferTrackingScreen,
    path: 'transfer-tracking',
  },
  {
    name: ROUTES.correctDayEnd,
    component: CorrectDayEndScreen,
    path: 'end-time/:date',
  },
];
