import {act, screen, userEvent} from '@testing-library/react-native';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createDispatchRecord} from '../../../dev/testing/dispatchRecords';
import {renderApp} from '../../../dev/testing/renderApp';
import {createClientRecord} from '../../../dev/testing/sampleCommands';

async function pressDelivered(context) {
  await userEvent.press(screen.getByLabelText('Delivered'));
  await act(context.waitUntilIdle);
}

it.each([
  [499, 'pending'],
  [500, 'delivered'],
])(
  'a second tap after %i ms leaves the next stop %s',
  async (delayMs, state) => {
    const context = await createTestContext({
      user: createUser({id: 'employee'}),
      records: {
        client: ['client1', 'client2'].map(id => createClientRecord({id})),
        dispatch: [createDispatchRecord()],
      },
    });
    const {openLink} = await renderApp(context);
    await openLink('fieldstride://dispatches/dispatch');
    await pressDelivered(context);

    await act(() => context.clock.advance(delayMs));
    await pressDelivered(context);

    expect(context.server.getRecords('dispatch')).toMatchObject([
      {stops: [{state: 'delivered'}, {state}]},
    ]);
  },
);
