import nodemailer from 'nodemailer';

import { HttpError, createPropertyError } from '../http/HttpError.js';

// A user waits for the reply, so a silent mail server must fail before the app's request times out.
const SMTP_TIMEOUT_MS = 10_000;

const isRecipientRefused = ({ command, responseCode }) =>
  command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode);

/** Creates the production mailer. `send({to, subject, text})` resolves when the SMTP server has accepted the message. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom, textEncoding: 'quoted-printable' });

  return {
    async send({ to, subject, text }) {
      try {
        // An address object is never parsed as a list of recipients.
        await transport.sendMail({ to: { name: '', address: to }, subject, text });
      } catch (cause) {
        if (isRecipientRefused(cause)) throw createPropertyError('email_undeliverable', 'email', { cause });
        throw new HttpError('mail_unavailable', [], { cause });
      }
    },
  };
}
