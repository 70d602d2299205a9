// Each function returns one step of a scene. Steps run while the app is in English.

function findControl(page, role, name) {
  const dialog = page.getByRole('dialog');
  const screenWithoutDialog = page.locator('body').filter({hasNot: dialog});
  return dialog
    .or(screenWithoutDialog)
    .getByRole(role, {name, exact: true})
    .first();
}

const createClickStep =
  role =>
  name =>
  ({phone}) =>
    findControl(phone.page, role, name).click();

// `name` is a whole accessible name or a regular expression.
export const pressButton = createClickStep('button');
export const openTab = createClickStep('tab');
export const toggleCheckbox = createClickStep('checkbox');

export const fillField =
  (label, text) =>
  ({phone}) =>
    phone.page
      .getByRole('textbox', {name: label})
      .or(phone.page.getByRole('searchbox', {name: label}))
      .last()
      .fill(text);

export const chooseCsvFile =
  lines =>
  async ({phone}) => {
    const [fileChooser] = await Promise.all([
      phone.page.waitForEvent('filechooser'),
      pressButton('Choose file')({phone}),
    ]);
    await fileChooser.setFiles({
      name: 'spring.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  };

export const startSession =
  user =>
  ({phone, sceneData}) =>
    phone.evaluate(
      ({application}, session) =>
        application.startSession(session, session.email),
      sceneData.sessions[user],
    );

export const setServerFault =
  serverFault =>
  ({phone}) =>
    phone.setServerFault(serverFault);

/** The request to `path` is the last one that succeeds. */
export const setServerFaultAfter =
  (path, serverFault) =>
  ({phone}) =>
    phone.page.route(`**/api/${path}`, async route => {
      await phone.setServerFault(serverFault);
      await route.continue();
    });

export const goOffline =
  () =>
  ({phone}) =>
    phone.goOffline();

/** Truncates the selfie that is saved next, so that the server rejects it. */
export const corruptSelfie =
  () =>
  ({phone}) =>
    phone.page.route('**/selfie*.jpg', async route => {
      const bytes = await (await route.fetch()).body();
      await route.fulfill({body: bytes.subarray(0, 100)});
    });

/** Restarts the app, whose first request gets a 401 with the error `code`. */
export const revokeSession =
  code =>
  async ({phone}) => {
    await phone.page.route(/\/api\/(changes|sync)/, route =>
      route.fulfill({status: 401, json: {code, message: code}}),
    );
    await phone.restart();
  };

/** The app compares the clocks at launch, so this also restarts it. */
export const overrideServerTime =
  serverTime =>
  async ({phone}) => {
    await phone.page.route('**/api/sync', route =>
      route.fulfill({json: {results: [], serverTime}}),
    );
    await phone.restart();
  };

/** The server rejects every later sync item with the error `code`. */
export const rejectSyncItems =
  code =>
  ({phone}) =>
    phone.page.route('**/api/sync', route => {
      const {items, sentAt} = route.request().postDataJSON();
      const error = {code, message: code};
      const results = items.map(({id}) => ({id, status: 'rejected', error}));
      return route.fulfill({json: {results, serverTime: sentAt}});
    });
