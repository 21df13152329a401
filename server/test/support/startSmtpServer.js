import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export const REFUSED_ADDRESS = 'refused@example.com';

/** Starts a loopback SMTP server that needs a login and keeps each parsed message, with its `recipients`. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error('No such user') : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    url: `smtp://zafral:p%40ss@127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
