import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from '../../domain/sorting';
import {createWorkCalendar} from '../../domain/workCalendar';
import {selectRecordList} from './records';
import {selectSchedules} from './session';

/** Earliest first. */
export const selectHolidays = createSelector(
  [state => selectRecordList(state, 'holiday')],
  holidays => sortBy(holidays, holiday => holiday.date),
);

export const selectHolidayByDate = (state, date) =>
  selectHolidays(state).find(holiday => holiday.date === date);

export const selectWorkCalendar = createSelector(
  [selectSchedules, selectHolidays],
  (schedules, holidays) =>
    createWorkCalendar(
      schedules,
      holidays.map(holiday => holiday.date),
    ),
);
