import * as yup from 'yup';
import {countLeaveDays, LEAVE_TYPES, listOverlappingRequests} from '../leave';
import {noteSchema} from './text';

const MAX_LEAVE_DAYS = 366;

// The texts of the server's error codes for the same rule.
const OVERLAP_MESSAGES = {
  approved: 'leave:errors.overlapsApprovedLeave',
  pending: 'leave:errors.overlapsPendingLeave',
};

function findDatesError(dates, {ownRequests, formatDateRange}) {
  if (dates.toDate < dates.fromDate) {
    return {message: 'leave:validation.endsBeforeStart'};
  }
  if (countLeaveDays(dates) > MAX_LEAVE_DAYS) {
    return {
      message: 'leave:validation.tooLong',
      params: {maxDays: MAX_LEAVE_DAYS},
    };
  }
  const [request] = listOverlappingRequests(ownRequests, dates);
  return (
    request && {
      message: OVERLAP_MESSAGES[request.status],
      params: {summary: formatDateRange(request.fromDate, request.toDate)},
    }
  );
}

/** @param {{ownRequests: object[], formatDateRange: (fromDate: string, toDate: string) => string}} options */
export function createLeaveRequestSchema(options) {
  function testDates(toDate, {parent: {fromDate}, createError}) {
    const error =
      fromDate && toDate && findDatesError({fromDate, toDate}, options);
    return error ? createError(error) : true;
  }

  return yup.object({
    type: yup.string().required().oneOf(LEAVE_TYPES),
    fromDate: yup.string().required('leave:validation.fromDateRequired'),
    toDate: yup
      .string()
      .required('leave:validation.toDateRequired')
      .test('dates', testDates),
    reason: noteSchema.required('leave:validation.reasonRequired'),
  });
}
