import {act, screen, userEvent} from '@testing-library/react-native';
import {COMPANY} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';

it('keeps the currency that another admin sets while the form is open', async () => {
  const context = await createTestContext({role: 'admin'});
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://company/edit');
  await userEvent.paste(screen.getByLabelText('Company name'), 'Vega Foods');
  await act(async () => {
    context.server.putRecord('company', {...COMPANY, currency: 'EUR'});
    await context.waitUntilIdle();
  });

  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  await act(context.waitUntilIdle);

  expect(context.server.getRecords('company')).toMatchObject([
    {name: 'Vega Foods', currency: 'EUR'},
  ]);
});
