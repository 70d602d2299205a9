import {v7 as uuidv7} from 'uuid';
import {applyAutoEnd} from '../../../src/domain/workDay';
import {explainRecord} from '../../../src/store/commands/explanation';
import {checkIn, checkOut} from '../../../src/store/commands/visit';
import {
  correctWorkDayEnd,
  endWorkDay,
  startWorkDay,
  transferTracking,
} from '../../../src/store/commands/workDay';
import {selectOpenVisit} from '../../../src/store/selectors/visit';
import {
  selectActiveWorkDay,
  selectDutyState,
  selectEarliestEndMs,
  selectTrackedWorkDay,
} from '../../../src/store/selectors/workDay';
import {isOwn, requireRecord} from './conditions';

const isOnDuty = ({state, timeMs}) =>
  selectActiveWorkDay(state, timeMs) !== null;

const canStartDay = ({state, timeMs}) =>
  selectDutyState(state, timeMs).status === 'notStarted';

export const WORK_DAY_ACTIONS = {
  startWorkDay: context =>
    canStartDay(context) &&
    startWorkDay({
      fix: context.fix,
      selfie: context.random.isBelow(0.3)
        ? context.capturePhoto('selfie')
        : null,
    }),

  // A date has one day, so frequent ends would leave little time on duty.
  endWorkDay: context =>
    isOnDuty(context) && context.random.isBelow(0.4) && endWorkDay(),

  transferTracking: context =>
    isOnDuty(context) &&
    !selectTrackedWorkDay(context.state, context.timeMs) &&
    transferTracking(),

  correctWorkDayEnd: requireRecord(
    'workDay',
    (workDay, {timeMs}) => applyAutoEnd(workDay, timeMs).status === 'autoEnded',
    (workDay, {state}) =>
      correctWorkDayEnd(workDay.id, selectEarliestEndMs(state, workDay)),
  ),
};

const createExplainAction = entity =>
  requireRecord(entity, isOwn, (record, {createText}) =>
    explainRecord(entity, record, createText()),
  );

export const VISIT_ACTIONS = {
  checkIn: context =>
    isOnDuty(context) &&
    !selectOpenVisit(context.state, context.timeMs) &&
    checkIn({
      id: uuidv7(),
      clientId: context.pickRecord('client').id,
      selfie: context.capturePhoto('selfie'),
      note: context.createText(),
    }),

  checkOut({state, timeMs, createText}) {
    const visit = selectOpenVisit(state, timeMs);
    return visit && checkOut(visit, createText());
  },
};

export const EXPLANATION_ACTIONS = {
  explainWorkDay: createExplainAction('workDay'),
  explainVisit: createExplainAction('visit'),
};
