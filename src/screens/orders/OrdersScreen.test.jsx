import {act, screen} from '@testing-library/react-native';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  createAllocationRecord,
  createOrderRecord,
} from '../../../dev/testing/salesRecords';

const INCOMPLETE_MESSAGE = "Some of your team's records may be missing.";

async function openOrdersOffline(scope) {
  const user = createUser({role: 'manager'});
  const orders = [
    createOrderRecord({userId: user.id, createdById: user.id}),
    createAllocationRecord({createdById: user.id}),
  ];
  const context = await createTestContext({user, records: {order: orders}});
  await context.setOnline(false);
  const {openLink} = await renderApp(context);
  await openLink(`fieldstride://orders?scope=${scope}`);
  await act(context.waitUntilIdle);
}

it("warns offline that the team's list may be incomplete", async () => {
  await openOrdersOffline('team');

  expect(await screen.findByText(INCOMPLETE_MESSAGE)).toBeOnTheScreen();
});

it("gives no such warning for the user's own list", async () => {
  await openOrdersOffline('mine');
  await screen.findByText("Older records load when you're back online.");

  expect(screen.queryByText(INCOMPLETE_MESSAGE)).toBeNull();
});
