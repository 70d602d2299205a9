import {v7 as uuidv7} from 'uuid';
import {
  canMarkStops,
  canReopenStop,
  isDispatchOpen,
  isStopClosed,
} from '../../../src/domain/dispatches';
import {
  arriveAtStop,
  cancelDispatch,
  createDispatch,
  deliverStop,
  reopenStop,
  skipStop,
} from '../../../src/store/commands/dispatch';
import {setVisitPlan} from '../../../src/store/commands/visitPlan';
import {selectCurrentSchedule} from '../../../src/store/selectors/session';
import {requireRecord, requireReport} from './conditions';

const requireStop = (isEligible, createThunk) =>
  requireRecord(
    'dispatch',
    (dispatch, {user}) => canMarkStops(dispatch, user.id),
    ({id, stops}, context) => {
      const stop = context.random.pickItem(
        stops.filter(candidate => isEligible(candidate, context)),
      );
      return stop && createThunk(id, stop, context.createText());
    },
  );

export const DISPATCH_ACTIONS = {
  createDispatch: requireReport((report, {createText, pickRecord, today}) =>
    createDispatch({
      id: uuidv7(),
      assigneeId: report.id,
      date: today,
      clientIds: [pickRecord('client').id, pickRecord('client').id],
      note: createText(),
    }),
  ),

  cancelDispatch: requireRecord(
    'dispatch',
    (dispatch, {user}) =>
      isDispatchOpen(dispatch) && dispatch.assigneeId !== user.id,
    ({id}, {createText}) => cancelDispatch(id, createText()),
  ),

  arriveAtStop: requireStop(stop => stop.state === 'pending', arriveAtStop),

  deliverStop: requireStop(stop => !isStopClosed(stop), deliverStop),

  skipStop: requireStop(stop => !isStopClosed(stop), skipStop),

  reopenStop: requireStop(
    (stop, {state, timeMs}) =>
      canReopenStop(stop, selectCurrentSchedule(state), timeMs),
    reopenStop,
  ),
};

export const VISIT_PLAN_ACTIONS = {
  setVisitPlan: requireReport((report, {pickRecord, random}) =>
    setVisitPlan({
      userId: report.id,
      weekday: random.getInteger(3, 4),
      clientIds: random.isBelow(0.8) ? [pickRecord('client').id] : [],
    }),
  ),
};
