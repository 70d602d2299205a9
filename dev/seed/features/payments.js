import {MINUTE_MS, toTimestamp} from '../../../src/domain/time';

// Repeated entries set the proportions.
const METHODS = ['cash', 'cash', 'cash', 'transfer', 'transfer', 'cheque'];

function planPayment({random}, {client, arrivalMs}) {
  const id = random.createId();
  const timeMs = arrivalMs + 10 * MINUTE_MS;
  const voidedMs = timeMs + 2 * MINUTE_MS;
  const method = random.pickItem(METHODS);
  const photo =
    method === 'cheque' ? {id: random.createId(), kind: 'receipt'} : undefined;
  const creation = {
    action: 'create',
    id,
    clientId: client.id,
    amount: random.getInteger(4, 30) * 10,
    method,
    reference:
      method === 'cash' ? null : String(random.getInteger(100_000, 999_999)),
    receiptPhotoId: photo?.id,
    recordedAt: toTimestamp(timeMs),
  };
  const voiding = {
    action: 'void',
    id,
    voidedAt: toTimestamp(voidedMs),
    reason: 'Entered for the wrong client',
  };
  return [
    {timeMs, entity: 'payment', payload: creation, photo},
    ...(random.isBelow(0.04)
      ? [{timeMs: voidedMs, entity: 'payment', payload: voiding}]
      : []),
  ];
}

export const paymentsSeed = {
  // Clients with an opening balance pay more often, so few end up in credit.
  planDay: day =>
    day.stops
      .filter(({client}) =>
        day.random.isBelow(client.openingBalance ? 0.7 : 0.3),
      )
      .flatMap(stop => planPayment(day, stop)),
};
