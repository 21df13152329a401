import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createRecordingMailer } from '../../dev/fakes/createRecordingMailer.js';

/** Starts an SMTP server on a free loopback port. `messages` holds each `{to, subject, text}` that it received. */
export async function startInbox() {
  const { messages, getLastMessage, getLastCode, send: recordMessage } = createRecordingMailer();
  const usedMessages = new Set();

  async function receiveMessage(stream, { envelope }) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    for (const { address } of envelope.rcptTo) await recordMessage({ to: address, subject, text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMessage(stream, session).then(callback, callback),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    getLastMessage,
    /** Waits for a six-digit code to `email` that no earlier call returned. */
    async waitForCode(email) {
      const hasNewCode = () => Boolean(getLastCode(email)) && !usedMessages.has(getLastMessage(email));
      await expect.poll(hasNewCode, `a new code is mailed to ${email}`).toBe(true);
      usedMessages.add(getLastMessage(email));
      return getLastCode(email);
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
