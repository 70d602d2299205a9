import {isLeaveActive} from '../leave';

const NEW_REQUEST = {
  status: 'pending',
  decidedAt: null,
  decidedBy: null,
  rejectReason: null,
  cancelledAt: null,
  cancelledById: null,
  cancelReason: null,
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

function applyCancellation(request, {cancelledAt, reason}, {userId}) {
  if (!isLeaveActive(request)) {
    return request;
  }
  return {
    ...request,
    status: 'cancelled',
    cancelledAt,
    cancelledById: userId,
    cancelReason: reason,
  };
}

export function applyLeaveRequestCommand(request, payload, context) {
  const {action, ...fields} = payload;
  if (action === 'create') {
    return request ?? {...NEW_REQUEST, ...fields, userId: context.userId};
  }
  const applyTransition =
    action === 'cancel' ? applyCancellation : applyDecision;
  return request && applyTransition(request, payload, context);
}
