import * as yup from 'yup';
import {MAX_NAME_LENGTH} from '../../constants/limits';

export function createHolidaySchema(existingHolidays) {
  const existingDates = existingHolidays.map(holiday => holiday.date);
  return yup.object({
    name: yup.string().trim().required().max(MAX_NAME_LENGTH),
    date: yup
      .string()
      .required()
      .notOneOf(existingDates, 'holidays:errors.duplicateHoliday'),
  });
}
