import {ROUTES} from '../../constants/routes';

const linkToDay = routeName => item => [
  routeName,
  {userId: item.userId, date: item.details.date},
];
const linkToRecord = (routeName, parameterName) => item => [
  routeName,
  {[parameterName]: item.recordId},
];

/** Each returns the arguments of `navigate` that open an item's record. */
const LINKS = {
  attendance: linkToDay(ROUTES.userAttendance),
  deletionRequests: () => [ROUTES.deletionRequests],
  dispatch: linkToRecord(ROUTES.dispatchDetail, 'dispatchId'),
  leave: linkToRecord(ROUTES.leaveDetail, 'requestId'),
  order: linkToRecord(ROUTES.orderDetail, 'orderId'),
  orderReview: () => [ROUTES.orderReview],
  payment: linkToRecord(ROUTES.paymentDetail, 'paymentId'),
  task: linkToRecord(ROUTES.taskDetail, 'taskId'),
  timeline: linkToDay(ROUTES.dayTimeline),
  visit: linkToRecord(ROUTES.visitDetail, 'visitId'),
};

const defineKind = (icon, tone, getLink) => ({icon, tone, getLink});

/** A kind's texts are `attention:kinds.<kind>`. */
export const ATTENTION_KINDS = {
  noLocation: defineKind('crosshairs-off', 'error', LINKS.timeline),
  mockedLocation: defineKind(
    'map-marker-question-outline',
    'error',
    LINKS.timeline,
  ),
  notStarted: defineKind('account-clock-outline', 'warning', LINKS.attendance),
  awayFromClient: defineKind(
    'map-marker-alert-outline',
    'warning',
    LINKS.visit,
  ),
  pendingLeave: defineKind('calendar-clock-outline', 'accent', LINKS.leave),
  deletionRequest: defineKind(
    'account-remove-outline',
    'accent',
    LINKS.deletionRequests,
  ),
  unacknowledgedOrders: defineKind('cart-check', 'info', LINKS.orderReview),
  skippedDelivery: defineKind('truck-alert-outline', 'warning', LINKS.dispatch),
  voidedPayment: defineKind('cash-remove', 'error', LINKS.payment),
  lowPrice: defineKind('tag-arrow-down-outline', 'warning', LINKS.order),
  orderAfterCancellation: defineKind('cart-off', 'warning', LINKS.order),
  taskAfterCancellation: defineKind(
    'clipboard-alert-outline',
    'warning',
    LINKS.task,
  ),
  dispatchAfterCancellation: defineKind(
    'truck-remove-outline',
    'warning',
    LINKS.dispatch,
  ),
  clockSkew: defineKind('clock-remove-outline', 'error', LINKS.timeline),
  longStop: defineKind('timer-sand', 'neutral', LINKS.timeline),
  lateStart: defineKind('clock-alert-outline', 'warning', LINKS.timeline),
  overdueTask: defineKind('clipboard-clock-outline', 'accent', LINKS.task),
};
