import {expect} from '@playwright/test';

/** Each method resolves to the newest match that it has not returned before. */
export function createInboxReader({messages}) {
  const readMessages = new Set();

  async function waitForMessage(email, isMatch = () => true) {
    const findMessage = () =>
      messages
        .filter(message => message.to === email && !readMessages.has(message))
        .find(isMatch);
    await expect.poll(findMessage, `mail to ${email}`).toBeDefined();
    const message = findMessage();
    readMessages.add(message);
    return message;
  }

  async function waitForCode(email) {
    const message = await waitForMessage(email, ({code}) => code !== null);
    return message.code;
  }

  return {waitForCode, waitForMessage};
}
