import {calculateOrderTotal} from '../../domain/money';

import {translateError} from '../../i18n/translateError';

/**
 * How the Sync screen shows each entity's commands. A command's title is the
 * text `sync:commands.<entity>.<action>`, which can interpolate the result of
 * `getSummary(fields, formatters)` as `{{summary}}`.
 */
export const ITEM_DESCRIPTIONS = {
  attentionItem: {icon: 'flag-outline', tone: 'warning'},
  client: {icon: 'storefront-outline', tone: 'info'},
  company: {icon: 'domain', tone: 'neutral'},
  deletionRequest: {icon: 'account-remove-outline', tone: 'neutral'},
  dispatch: {icon: 'truck-outline', tone: 'warning'},
  holiday: {icon: 'calendar-star', tone: 'accent'},
  leaveRequest: {
    icon: 'calendar-remove-outline',
    tone: 'accent',
    getSummary: ({fromDate, toDate}, {formatDateRange}) =>
      fromDate && formatDateRange(fromDate, toDate),
  },
  order: {
    icon: 'cart-outline',
    tone: 'warning',
    getSummary: ({items}, {formatMoney}) =>
      items && formatMoney(calculateOrderTotal(items)),
  },
  payment: {
    icon: 'cash',
    tone: 'success',
    getSummary: ({amount}, {formatMoney}) => amount && formatMoney(amount),
  },
  photo: {icon: 'image-remove-outline', tone: 'neutral'},
  product: {icon: 'package-variant-closed', tone: 'accent'},
  task: {icon: 'clipboard-check-outline', tone: 'accent'},
  user: {icon: 'account-outline', tone: 'success'},
  visit: {icon: 'store-marker-outline', tone: 'info'},
  visitPlan: {
    icon: 'calendar-week-outline',
    tone: 'info',
    getSummary: ({weekday}, {formatWeekday}) => formatWeekday(weekday, 'long'),
  },
  workDay: {icon: 'briefcase-clock-outline', tone: 'info'},
  workSchedule: {icon: 'clock-outline', tone: 'neutral'},
};

/** An error's text can interpolate the summary of the record in its `details`. */
export function describeFailure({items, lastError}, formatters) {
  const {details} = lastError;
  const summary =
    details &&
    ITEM_DESCRIPTIONS[items[0].entity].getSummary?.(details, formatters);
  return translateError({...lastError, summary});
}

const TEXT_FIELDS = [
  'email',
  'contact',
  'addressLine',
  'reference',
  'details',
  'note',
  'outcomeNote',
  'submissionNote',
  'reason',
  'rejectReason',
  'explanation',
];

/** What the user typed into a command, so that they can enter it again. */
export function listTypedContent(payload) {
  const orderLines = (payload.items ?? []).map(
    ({qty, product}) => `${qty} × ${product}`,
  );
  const texts = TEXT_FIELDS.map(name => payload[name]).filter(Boolean);
  return [...orderLines, ...texts];
}
