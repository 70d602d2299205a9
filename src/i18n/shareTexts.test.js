import {
  createOrderItem,
  createOrderRecord,
  createPaymentRecord,
} from '../../dev/testing/salesRecords';
import {createFormatters} from './formatters';
import {formatOrderText, formatReceiptText} from './shareTexts';
import {i18n} from '.';

const id = '01960000-0000-7000-8000-00007f3a92c1';
const CONTEXT = {
  t: i18n.t,
  formatters: createFormatters({
    language: 'en',
    timeZone: 'UTC',
    currency: 'USD',
    getTime: () => Date.parse('2027-03-10T10:00:00Z'),
  }),
  companyName: 'Bluewater Beverages',
  clientName: 'Café Aurora',
  ownerName: 'Maya Okafor',
};

it('formats an order', () => {
  const cola = {productId: 'cola', product: 'Cola', qty: 1, unitPrice: 10};
  const order = createOrderRecord({
    id,
    items: [createOrderItem(), cola],
    total: 17.5,
    note: 'By Friday',
  });

  expect(formatOrderText(order, {cola: {unit: 'case'}}, CONTEXT).text).toBe(
    `Bluewater Beverages
Ad-hoc order #7F3A-92C1
10 March 2027, 09:00

Client: Café Aurora
Salesperson: Maya Okafor

Iced tea
  3 × $2.50 = $7.50
Cola (case)
  1 × $10.00 = $10.00

Total: $17.50
Note: By Friday`,
  );
});

it('formats a receipt', () => {
  const payment = createPaymentRecord({
    id,
    method: 'cheque',
    reference: '000123',
  });

  expect(formatReceiptText(payment, CONTEXT).text).toBe(
    `Bluewater Beverages
Payment receipt #7F3A-92C1
10 March 2027, 09:00

Client: Café Aurora
Collected by: Maya Okafor

Amount: $100.00
Method: Cheque
Reference: 000123`,
  );
});

it('marks a cancelled order', () => {
  expect(
    formatOrderText(createOrderRecord({status: 'cancelled'}), {}, CONTEXT).text,
  ).toContain('\nCANCELLED\n');
});

it('marks a voided receipt', () => {
  expect(
    formatReceiptText(createPaymentRecord({status: 'voided'}), CONTEXT).text,
  ).toContain('\nVOIDED\n');
});
