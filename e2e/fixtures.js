import {test as baseTest, expect} from '@playwright/test';
import {v7 as createId} from 'uuid';
import {preview} from 'vite';
import {startTemporaryBackend} from '../dev/backend/startTemporaryBackend';
import {createViteConfig} from '../dev/preview/createViteConfig';
import {seedCompany} from '../dev/seed/seedCompany';
import {createInboxReader} from './support/createInboxReader';
import {createTestClock} from './support/createTestClock';
import {createEmail, createTestCompany} from './support/createTestCompany';
import {launchPhone} from './support/launchPhone';

export {createEmail, createId, expect};

// A Wednesday, one hour into the test company's shift.
const START_INSTANT = '2027-03-17T10:00:00Z';

// Chromium logs every 4xx response, though the app expects and handles them.
const CLIENT_ERROR_LOG = /^Failed to load resource: .* status of 4\d\d/;

function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !CLIENT_ERROR_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startTemporaryBackend();
      const server = await preview(createViteConfig({...backend, port: 0}));
      await provide({...backend, previewUrl: server.resolvedUrls.local[0]});
      await server.close();
      await backend.stop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({backend}, provide) => provide(backend.previewUrl),

  phones: ({}, provide) => provide([]),

  clock: [
    async ({backend, phones}, provide) => {
      const clock = createTestClock(backend.apiUrl, phones);
      await clock.jumpTo(START_INSTANT);
      await provide(clock);
    },
    {auto: true},
  ],

  async company({backend}, provide) {
    await provide(await createTestCompany(backend.apiUrl));
  },

  historyDayCount: [2, {option: true, scope: 'worker'}],

  // Its addresses are fixed, so the tests of a worker share one company.
  seededCompany: [
    async ({backend: {apiUrl}, historyDayCount}, provide) => {
      await createTestClock(apiUrl, []).jumpTo(START_INSTANT);
      await provide(await seedCompany(apiUrl, {historyDayCount}));
    },
    {scope: 'worker'},
  ],

  inbox: ({backend}, provide) => provide(createInboxReader(backend.inbox)),

  async browserErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors, 'console and page errors').toEqual([]);
  },

  async context({browserErrors, context}, provide) {
    collectErrors(context, browserErrors);
    await provide(context);
  },

  async openPhone({backend, browser, browserErrors, phones}, provide) {
    const onContextCreated = context => collectErrors(context, browserErrors);

    async function openPhone(options) {
      const phone = await launchPhone(
        {...backend, browser, onContextCreated},
        options,
      );
      phones.push(phone);
      return phone;
    }

    await provide(openPhone);
    await Promise.all(phones.map(phone => phone.page.context().close()));
  },
});
