import {isLeaveActive} from '../leave';
import {applyCancellation, NO_CANCELLATION} from './cancellation';

const NEW_REQUEST = {
  status: 'pending',
  decidedAt: null,
  decidedBy: null,
  rejectReason: null,
  ...NO_CANCELLATION,
};

const DECISION_STATUSES = {approve: 'approved', reject: 'rejected'};

/** The first decision stands, as on the server. */
function applyDecision(request, {action, decidedAt, rejectReason}, {userId}) {
  if (request.status !== 'pending') {
    return request;
  }
  return {
    ...request,
    status: DECISION_STATUSES[action],
    decidedAt,
    decidedBy: userId,
    rejectReason: rejectReason ?? null,
  };
}

function applyCancel(request, payload, context) {
  return isLeaveActive(request)
    ? applyCancellation(request, payload, context)
    : request;
}

const TRANSITIONS = {
  approve: applyDecision,
  reject: applyDecision,
  cancel: applyCancel,
};

export function applyLeaveRequestCommand(request, payload, context) {
  const {action, ...fields} = payload;
  if (action === 'create') {
    return request ?? {...NEW_REQUEST, ...fields, userId: context.userId};
  }
  return request && TRANSITIONS[action](request, payload, context);
}
