import {createPhoneUrl, parseSize} from '../../dev/preview/phoneUrl';

// Sheets and snackbars animate in JavaScript, which Playwright cannot finish.
const ANIMATION_DURATION_MS = 400;

/** One simulated phone: a page that runs the app without the control panel. */
export class Phone {
  #deviceName;
  #handle;

  constructor(page, deviceName) {
    this.page = page;
    this.#deviceName = deviceName;
  }

  /** Ends the app's process, if any, and launches the app. */
  async restart({link, settings} = {}) {
    await this.page.goto(
      createPhoneUrl({deviceName: this.#deviceName, link, settings}),
    );
    this.#handle = await this.page.evaluateHandle(() => window.phonePromise);
  }

  /** Discards every screen and opens `link`, without ending the process. */
  remountApp(link) {
    return this.evaluate((phone, path) => phone.remountApp(path), link);
  }

  /** Runs `pageFunction(phone, argument)` in the page; see phone/main.jsx. */
  evaluate(pageFunction, argument) {
    return this.#handle.evaluate(pageFunction, argument);
  }

  /** `session` is a response of `POST /auth/verify`. Waits for Home. */
  async signIn(session) {
    await this.evaluate(
      ({application}, response) => application.startSession(response),
      session,
    );
    await this.page.getByRole('tablist').waitFor();
  }

  openLink(link) {
    return this.evaluate((phone, path) => phone.openLink(path), link);
  }

  /** A null `position` loses the GPS signal. */
  moveTo(position) {
    return this.#updateSettings(
      position ? {position, hasSignal: true} : {hasSignal: false},
    );
  }

  goOffline() {
    return this.#updateSettings({isOffline: true});
  }

  goOnline() {
    return this.#updateSettings({isOffline: false});
  }

  /** @param {'error' | 'slow' | 'timeout' | 'lostResponse' | 'responseTimeout' | null} serverFault */
  setServerFault(serverFault) {
    return this.#updateSettings({serverFault});
  }

  moveToBackground() {
    return this.#updateSettings({isInBackground: true});
  }

  moveToForeground() {
    return this.#updateSettings({isInBackground: false});
  }

  setPermission(name, status) {
    return this.evaluate(
      ({adapters}, args) => adapters.permissions.setStatus(...args),
      [name, status],
    );
  }

  /** Sets the status with which the user answers the system's prompt. */
  setPermissionAnswer(name, status) {
    return this.evaluate(
      ({adapters}, args) => adapters.permissions.setAnswer(...args),
      [name, status],
    );
  }

  getNotification() {
    return this.evaluate(({adapters}) =>
      adapters.backgroundService.getNotification(),
    );
  }

  getOpenedSettings() {
    return this.evaluate(({adapters}) => adapters.permissions.openedSettings);
  }

  getSharedItems() {
    return this.evaluate(({adapters}) => adapters.sharing.sharedItems);
  }

  /** Resolves when no request or storage operation is in flight. */
  waitUntilIdle() {
    return this.evaluate(({ioTracker}) => ioTracker.waitUntilIdle());
  }

  /** Also waits for the animations that the last operation started. */
  async waitUntilSettled() {
    await this.waitUntilIdle();
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.waitUntilIdle();
  }

  async setAppearance({language, size, theme}) {
    if (language) {
      await this.evaluate(
        ({application}, preferences) => application.setPreferences(preferences),
        {language},
      );
    }
    if (size) {
      await this.page.setViewportSize(parseSize(size));
    }
    await this.page.emulateMedia({colorScheme: theme});
  }

  #updateSettings(changes) {
    return this.evaluate(
      ({settings}, values) => settings.updateState(values),
      changes,
    );
  }
}
