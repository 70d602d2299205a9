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
