import {act, screen, userEvent} from '@testing-library/react-native';
import {createTestContext} from '../dev/testing/createTestContext';
import {renderApp} from '../dev/testing/renderApp';
import {i18n} from './i18n';
import {signedInRoutes} from './navigation/routes';

const getTabLabels = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

async function updateRecord(context, entity, record) {
  await act(async () => {
    context.server.putRecord(entity, record);
    await context.waitUntilIdle();
  });
}

it('gives every screen its own deep link', () => {
  const paths = new Set(
    signedInRoutes.map(route => route.path).filter(Boolean),
  );

  expect(paths.size).toBe(signedInRoutes.length);
});

it("denies an employee's deep link to the Team Map", async () => {
  const {openLink} = await renderApp(await createTestContext());

  await openLink('fieldstride://team');

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});

it("replaces the tabs when the user's role changes", async () => {
  const context = await createTestContext();
  await renderApp(context);

  await updateRecord(context, 'user', {...context.user, role: 'manager'});

  expect(getTabLabels()).toContain('Team');
});

it('denies an open screen when the user loses its role', async () => {
  const context = await createTestContext({role: 'admin'});
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://users');

  await updateRecord(context, 'user', {...context.user, role: 'employee'});

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});

it('shows a failed save above the form that keeps its text', async () => {
  const context = await createTestContext();
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://tasks/new');
  await userEvent.paste(screen.getByLabelText('Title'), 'Count stock');
  context.adapters.storage.failWrites();

  await userEvent.press(screen.getByRole('button', {name: 'Save task'}));

  expect(
    await screen.findByText(/Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Count stock');
});

describe('when the language changes', () => {
  let context;

  const pressSave = () =>
    userEvent.press(screen.getByRole('button', {name: 'Save task'}));
  const selectSpanish = () => act(() => i18n.changeLanguage('es'));

  beforeEach(async () => {
    context = await createTestContext();
    const {openLink} = await renderApp(context);
    await openLink('fieldstride://tasks/new');
  });

  it("translates a field's error", async () => {
    await pressSave();
    await screen.findByText('Give the task a title.');

    await selectSpanish();

    expect(screen.getByText('Ponle un título a la tarea.')).toBeOnTheScreen();
  });

  it('translates a failed save', async () => {
    await userEvent.paste(screen.getByLabelText('Title'), 'Count stock');
    context.adapters.storage.failWrites();
    await pressSave();
    await screen.findByText(/Couldn't save on this phone/);

    await selectSpanish();

    expect(screen.getByText(/No se pudo guardar/)).toBeOnTheScreen();
  });
});

describe('after a screen fails to render', () => {
  const renderError = new Error('DatePicker failed to mount');
  let context;

  function FailingDatePicker() {
    throw renderError;
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    context = await createTestContext({
      adapters: {DatePicker: FailingDatePicker},
    });
    const {openLink} = await renderApp(context);
    await openLink('fieldstride://tasks/new');
    await userEvent.press(screen.getByRole('button', {name: 'Due date'}));
  });

  it('reports the error', () => {
    expect(context.adapters.crashReporter.reportedErrors).toEqual([
      renderError,
    ]);
  });

  it('returns to Home on "Try again"', async () => {
    await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

    expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
  });
});
