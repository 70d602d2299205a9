import * as yup from 'yup';
import {shortTextSchema} from './text';

export function createHolidaySchema(existingHolidays) {
  const existingDates = existingHolidays.map(holiday => holiday.date);
  return yup.object({
    name: shortTextSchema.required(),
    date: yup
      .string()
      .required()
      .notOneOf(existingDates, 'holidays:errors.duplicateHoliday'),
  });
}
