import {expect, test} from './fixtures';

test('the control panel signs in as a seeded manager with the emailed code', async ({
  page,
  seededCompany,
}) => {
  await page.goto('/');

  await page
    .getByRole('button', {name: seededCompany.members.grace.name})
    .click();

  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByText('Hi, Grace')).toBeVisible();
});

test('a phone in airplane mode opens no socket', async ({
  clock,
  company,
  openPhone,
}) => {
  const phone = await openPhone({member: company.employee});
  await phone.goOffline();
  const socketUrls = [];
  phone.page.on('websocket', socket => socketUrls.push(socket.url()));

  await clock.advance({minutes: 2});

  expect(socketUrls).toEqual([]);
});
