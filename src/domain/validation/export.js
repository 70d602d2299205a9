import * as yup from 'yup';
import {hasDateRange, MAX_EXPORT_DAY_COUNT} from '../exports';
import {countDaysBetween} from '../time';

const rangeEndSchema = yup
  .string()
  .test(
    'order',
    'exports:validation.order',
    (to, {parent}) => to >= parent.from,
  )
  .test(
    'length',
    'exports:validation.length',
    (to, {parent}) => countDaysBetween(parent.from, to) < MAX_EXPORT_DAY_COUNT,
  );

export const exportSchema = yup.object({
  to: yup
    .string()
    .when('dataset', {is: hasDateRange, then: () => rangeEndSchema}),
});
