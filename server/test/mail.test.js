import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createSmtpMailer } from '../mail/createSmtpMailer.js';
import { assertError, createAccountRequests } from './support/accountRequests.js';
import { createRecordingLogger } from './support/createRecordingLogger.js';
import { REFUSED_ADDRESS, startSmtpServer } from './support/startSmtpServer.js';
import { generateEmail, startTestServer } from './support/startTestServer.js';

const smtpServer = await startSmtpServer();
const server = await startTestServer({
  mailer: createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'Zafral <zafral@example.com>' }),
  logger: createRecordingLogger().logger,
});
after(() => Promise.all([server.stop(), smtpServer.stop()]));
const { post, inviteMember } = createAccountRequests(server);

for (const [language, expectedSubject] of Object.entries({ en: 'Your Zafral code', es: 'Tu código de Zafral' })) {
  test(`a code mailed over SMTP in "${language}" signs in`, async () => {
    const email = generateEmail();
    await post('/auth/code/request', { email, language }).expect(202);
    const { recipients, from, subject, text } = smtpServer.messages.at(-1);
    assert.deepEqual([recipients, from.address, subject], [[email], 'zafral@example.com', expectedSubject]);
    await post('/auth/code/verify', { email, code: text.match(/\d{6}/)[0] }).expect(200);
  });
}

test("an organisation's name stays text in the headers and the body", async () => {
  const owner = await server.signUpOwner({ organizationName: '<b>Caña</b>\r\nBcc: other@example.com\n\n123456\n.' });
  const email = generateEmail();
  await inviteMember(owner, email).expect(201);
  const { recipients, subject, text, html, bcc } = smtpServer.messages.at(-1);
  assert.deepEqual([recipients, html, bcc], [[email], undefined, undefined]);
  assert.equal(subject, 'Join <b>Caña</b> Bcc: other@example.com 123456 . on Zafral');
  assert.ok(text.includes('“<b>Caña</b> Bcc: other@example.com 123456 .”'));
});

test('an invitation that cannot be mailed creates no member', async () => {
  const owner = await server.signUpOwner();
  assertError(await inviteMember(owner, REFUSED_ADDRESS), 422, 'email_undeliverable');
  await smtpServer.stop();
  assertError(await inviteMember(owner, generateEmail()).expect('Retry-After', '60'), 503, 'mail_unavailable');
  assert.equal((await server.createClient(owner).get('/members')).body.items.length, 1);
});
