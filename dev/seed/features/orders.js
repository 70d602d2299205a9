import {MINUTE_MS, toTimestamp} from '../../../src/domain/time';

const DELIVERY_NOTES = [
  'Deliver before Friday',
  'Use the side entrance',
  'Call the owner on arrival',
];
const BREAKAGE_NOTES = [
  'Crushed on the last delivery',
  'Leaking caps',
  'Past the best-before date',
];
const DISCOUNT_FACTOR = 0.9;

const planCommand = (timeMs, timeField, payload) => ({
  timeMs,
  entity: 'order',
  payload: {...payload, [timeField]: toTimestamp(timeMs)},
});

function pickItems({random, products}, {maxItemCount = 5, maxQty = 14} = {}) {
  return random
    .pickItems(products, random.getInteger(1, maxItemCount))
    .map(({id, name, price}) => ({
      productId: id,
      product: name,
      qty: random.getInteger(2, maxQty),
      unitPrice: price,
    }));
}

function pickContent(day) {
  const {random} = day;
  if (random.isBelow(0.08)) {
    const items = pickItems(day, {maxItemCount: 2, maxQty: 3});
    return {type: 'breakage', items, note: random.pickItem(BREAKAGE_NOTES)};
  }
  if (random.isBelow(0.08)) {
    return {type: 'closing', items: pickItems(day, {maxItemCount: 8})};
  }
  const items = pickItems(day).map(item =>
    random.isBelow(0.02)
      ? {
          ...item,
          unitPrice: Number((item.unitPrice * DISCOUNT_FACTOR).toFixed(2)),
        }
      : item,
  );
  return {
    type: 'adhoc',
    items,
    note: random.isBelow(0.2) ? random.pickItem(DELIVERY_NOTES) : null,
  };
}

function planReview({random, manager}, id, submittedMs) {
  const timeMs = submittedMs + random.getInteger(30, 120) * MINUTE_MS;
  const command = random.isBelow(0.04)
    ? planCommand(timeMs, 'cancelledAt', {
        action: 'cancel',
        id,
        reason: 'The client called to cancel',
      })
    : planCommand(timeMs, 'acknowledgedAt', {action: 'acknowledge', id});
  return {...command, actor: manager};
}

function planOrder(day, {client, arrivalMs}) {
  const id = day.random.createId();
  const timeMs = arrivalMs + 6 * MINUTE_MS;
  const payload = {
    action: 'create',
    id,
    clientId: client.id,
    status: 'submitted',
    ...pickContent(day),
  };
  return [
    planCommand(timeMs, 'createdAt', payload),
    planReview(day, id, timeMs),
  ];
}

/** Assigned in the morning, and submitted at its stop. */
function planAllocation(day, {client, arrivalMs}) {
  const id = day.random.createId();
  const items = pickItems(day);
  const submittedMs = arrivalMs + 4 * MINUTE_MS;
  const assignment = {
    action: 'assign',
    id,
    userId: day.member.id,
    clientId: client.id,
    items,
    note: 'Stock for the spring promotion',
  };
  const reduction = day.random.isBelow(0.3) && {
    items: items.map(item => ({...item, qty: Math.ceil(item.qty / 2)})),
    submissionNote: 'Only room for half of it',
  };
  return [
    {...planCommand(day.startMs, 'createdAt', assignment), actor: day.manager},
    planCommand(submittedMs, 'submittedAt', {
      action: 'submit',
      id,
      ...reduction,
    }),
    planReview(day, id, submittedMs),
  ];
}

export const ordersSeed = {
  planDay(workDay, company) {
    const day = {...workDay, products: company.records.product};
    const orderStops = day.stops
      .slice(0, -1)
      .filter(() => day.random.isBelow(0.75));
    const allocationStops = day.stops
      .slice(-1)
      .filter(() => day.isToday || day.random.isBelow(0.4));
    return [
      ...orderStops.flatMap(stop => planOrder(day, stop)),
      ...allocationStops.flatMap(stop => planAllocation(day, stop)),
    ];
  },
};
