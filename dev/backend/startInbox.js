import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

/** Starts an SMTP server on a free loopback port. `messages` is newest first. */
export async function startInbox({onMessage} = {}) {
  const messages = [];

  async function storeMessage(stream, to) {
    const {subject, text} = await PostalMime.parse(await buffer(stream));
    const code = text.match(/^\d{6}$/m)?.[0] ?? null;
    const message = {id: randomUUID(), to, subject, text, code};
    messages.unshift(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      storeMessage(stream, envelope.rcptTo[0].address).then(callback, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
