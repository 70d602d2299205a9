import {createEmail, expect, test} from './fixtures';
import {ImportPage} from './pages/ImportPage';
import {createProduct} from './support/sales';

test('a manager imports the valid rows of a file into the empty client list', async ({
  company,
  openPhone,
}) => {
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'clients'}),
  );

  await page.pressButton('Import from a spreadsheet');
  await page.previewFile([
    'Customer;Lat;Lng',
    'Café Aurora;48,01;11,02',
    'Parkside Deli;north;11',
  ]);
  await expect(page.getText('Row 3 · Parkside Deli')).toBeVisible();
  await expect(page.getText(/^Lat: “north” isn't a latitude/)).toBeVisible();
  await page.pressButton('Import 1 client');
  await expect(page.getText('1 client imported')).toBeVisible();
  await page.pressButton('Done');

  await expect(page.getButton(/Café Aurora/)).toBeVisible();
});

test('an unrecognized column is mapped by hand', async ({
  company,
  openPhone,
}) => {
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'import/clients'}),
  );
  await page.chooseFile(['Üzlet,Address', 'Café Aurora,2 Mill Lane']);
  await expect(
    page.getText('Choose the column that holds this.'),
  ).toBeVisible();

  await page.chooseOption('Name', 'Üzlet');
  await page.pressButton('See preview');

  await expect(page.getButton('Import 1 client')).toBeVisible();
});

test('the preview of a price list shows the old and the new price', async ({
  company,
  openPhone,
}) => {
  await createProduct(company, {name: 'Iced tea', price: 2.5});
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'products'}),
  );

  await page.pressButton('Import');
  await page.previewFile(['Product,Price', 'Iced tea,$2.75']);

  await expect(page.getText('Price: $2.50 → $2.75')).toBeVisible();
});

test('the user decides how an ambiguous price is read', async ({
  company,
  openPhone,
}) => {
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'import/products'}),
  );
  await page.previewFile(['Product;Price', 'Cooler;1.250']);

  await page.getText('With a comma').click();
  await page.pressButton('Import 1 product');

  await expect
    .poll(company.employee.pullRecords)
    .toMatchObject({product: [{name: 'Cooler', price: 1250}]});
});

test('an imported user gets an invitation', async ({
  company,
  openPhone,
  inbox,
}) => {
  const email = createEmail('ana');
  const page = new ImportPage(
    await openPhone({member: company.admin, link: 'users'}),
  );

  await page.pressButton('Import');
  await page.previewFile(['Name,Email', `Ana Kovac,${email}`]);
  await page.pressButton('Import 1 user');

  expect((await inbox.waitForMessage(email)).text).toContain(
    'Bluewater Beverages',
  );
});

test('a refused file is explained with its row number', async ({
  company,
  openPhone,
}) => {
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'import/clients'}),
  );

  await page.chooseFile(['Name', '"Café Aurora', 'Parkside Deli']);

  await expect(page.getText(/^Row 2 opens a quotation mark/)).toBeVisible();
});

test('an import repeated after a lost response adds its client once', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({
    member: company.manager,
    link: 'import/clients',
  });
  const page = new ImportPage(phone);
  await page.previewFile(['Name', 'Café Aurora']);
  await expect(page.getButton('Import 1 client')).toBeVisible();

  await phone.setServerFault('lostResponse');
  await page.pressButton('Import 1 client');
  await expect(page.getText(/^Can't reach server. Check/)).toBeVisible();
  await phone.setServerFault(null);
  await page.pressButton('Import 1 client');

  await expect(page.getText('Already up to date')).toBeVisible();
  expect((await company.manager.pullRecords()).client).toHaveLength(1);
});

test('Back returns from the preview to the confirmed mapping', async ({
  company,
  openPhone,
}) => {
  const page = new ImportPage(
    await openPhone({member: company.manager, link: 'import/clients'}),
  );
  await page.chooseFile(['Name,Owner', 'Café Aurora,Ana Kovac']);
  await page.chooseOption('Contact', 'Owner');
  await page.pressButton('See preview');
  await expect(page.getButton('Import 1 client')).toBeVisible();

  await page.pressButton('Back');

  await expect(page.getButton('Contact')).toContainText('Owner');
});
