import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';

test('sends a changed schedule to employees', async ({company, openPhone}) => {
  const companyPage = new BasePage(
    await openPhone({member: company.admin, link: 'company'}),
  );

  await companyPage.pressButton('Edit schedule');
  await companyPage.pressButton('Work ends');
  await companyPage.setPickerValue('18:30');
  await companyPage.pressButton('Done');
  await companyPage.page.getByRole('checkbox', {name: 'Sat'}).click();
  await companyPage.pressButton('Save');

  await expect
    .poll(async () =>
      (await company.employee.pullRecords()).workSchedule.at(-1),
    )
    .toMatchObject({workEnd: '18:30', workingDays: [1, 2, 3, 4, 5, 6]});
});
