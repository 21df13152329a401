import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_CONFIG } from '../../server/config.js';
import { createSmtpMailer } from '../../server/mail/createSmtpMailer.js';
import { startTestServer } from '../../server/test/support/startTestServer.js';
import { startInbox } from './inbox.js';

/** Starts a test server that serves the web build and sends its mail over SMTP to `inbox`. */
export async function startWebServer() {
  if (!existsSync(path.join(DEFAULT_CONFIG.webDirectory, 'index.html'))) {
    throw new Error(`${DEFAULT_CONFIG.webDirectory} holds no web build. Run "npm run build" first.`);
  }
  const inbox = await startInbox();
  const mailer = createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'Zafral <zafral@example.com>' });
  const server = await startTestServer({ mailer });
  return { ...server, inbox, stop: () => Promise.all([server.stop(), inbox.stop()]) };
}
