/**
 * A short name for an order or a payment, such as "7F3A-92C1". It is the random
 * end of the record's id, so it exists offline and is the same on every phone.
 */
export function getReferenceNumber({id}) {
  return `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();
}
