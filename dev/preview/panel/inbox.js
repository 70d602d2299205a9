const POLL_INTERVAL_MS = 200;
const CODE_TIMEOUT_MS = 10_000;

export async function fetchMessages() {
  return (await fetch('/inbox')).json();
}

async function findLatestCodeMessage(email) {
  const messages = await fetchMessages();
  return messages.find(message => message.to === email && message.code);
}

/** Signs in as a user does: requests a code, reads the email, submits it. */
export async function signInByEmail(application, email) {
  const previousMessage = await findLatestCodeMessage(email);
  await application.requestCode(email);

  const deadlineMs = Date.now() + CODE_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const message = await findLatestCodeMessage(email);
    if (message?.id !== previousMessage?.id) {
      return application.verifyCode(email, message.code);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No code for ${email} arrived within ${CODE_TIMEOUT_MS} ms`);
}
