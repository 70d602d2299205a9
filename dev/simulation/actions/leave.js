import {
  canCancelLeaveAsOwner,
  canCancelLeaveAsSupervisor,
  canDecideLeave,
  listOverlappingRequests,
} from '../../../src/domain/leave';
import {addDays} from '../../../src/domain/time';
import {
  createHoliday,
  deleteHoliday,
} from '../../../src/store/commands/holiday';
import {
  approveLeave,
  cancelLeave,
  rejectLeave,
  requestLeave,
} from '../../../src/store/commands/leaveRequest';
import {selectRecordList} from '../../../src/store/selectors/records';
import {requireAdmin, requireRecord} from './conditions';

const pickDate = ({random, today}) => addDays(today, random.getInteger(0, 5));

export const LEAVE_ACTIONS = {
  requestLeave(context) {
    const {createText, state, user} = context;
    const fromDate = pickDate(context);
    const dates = {fromDate, toDate: addDays(fromDate, 1)};
    const overlappingRequests = listOverlappingRequests(
      selectRecordList(state, 'leaveRequest'),
      dates,
    );
    return (
      !overlappingRequests.some(request => request.userId === user.id) &&
      requestLeave({...dates, type: 'casual', reason: createText()})
    );
  },

  decideLeave: requireRecord(
    'leaveRequest',
    (request, {state, user}) =>
      canDecideLeave(request, user, selectRecordList(state, 'user')),
    ({id}, {createText, random}) =>
      random.isBelow(0.5) ? approveLeave(id) : rejectLeave(id, createText()),
  ),

  cancelLeave: requireRecord(
    'leaveRequest',
    (request, {today, user}) =>
      canCancelLeaveAsOwner(request, user, today) ||
      canCancelLeaveAsSupervisor(request, user),
    ({id}, {createText}) => cancelLeave(id, createText()),
  ),

  createOrDeleteHoliday: requireAdmin(context => {
    const date = pickDate(context);
    const holiday = context.pickRecord(
      'holiday',
      record => record.date === date,
    );
    return holiday
      ? deleteHoliday(holiday.id)
      : createHoliday({date, name: context.createText()});
  }),
};
