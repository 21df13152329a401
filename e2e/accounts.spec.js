import { generateEmail } from '../dev/startTemporaryServer.js';
import { expect, getScreen, loadPath, reloadPage, submitSignIn, syncNow, test } from './support/index.js';

const PASSWORD = 'first password';

const fillInput = (page, name, value) => page.getByRole('textbox', { name, exact: true }).fill(value);
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const expectHome = (page) => expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();

async function submitSignUp(page, email) {
  await loadPath(page, '/');
  await pressButton(page, 'Create an account');
  await fillInput(page, 'Organisation name', 'Cañaveral del Norte');
  await fillInput(page, 'Email', email);
  await fillInput(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
}

test('a new account starts with no farms', async ({ page, demo: _otherOrganizationsFarm }) => {
  await submitSignUp(page, generateEmail());
  await expect(getScreen(page).getByText('Create your first farm').first()).toBeVisible();
  await expect(page.getByText('Finca La Esperanza')).toHaveCount(0);
});

test('a wrong password and a used email name their cause', async ({ page, accounts }) => {
  await loadPath(page, '/');
  await submitSignIn(page, { email: accounts.owner.email, password: 'not the password' });
  await expect(page.getByText('The email or the password is wrong')).toBeVisible();

  await submitSignUp(page, accounts.owner.email.toUpperCase());
  await expect(page.getByText('This email already has an account')).toBeVisible();
});

test('a code signs in after a wrong try and a reload, and returns to the deep link', async ({
  page,
  accounts,
  inbox,
}) => {
  const { email } = accounts.technician;
  await loadPath(page, '/members');
  await fillInput(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await pressButton(page, 'Send code');
  const code = await inbox.waitForCode(email);

  await fillInput(page, '6-digit code', code === '000000' ? '111111' : '000000');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('That code is wrong')).toBeVisible();

  await reloadPage(page);
  await fillInput(page, '6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await pressButton(page, 'Sign in');
  await expect(page).toHaveURL('/app/members');
  await expect(page.getByText('Demo Owner')).toBeVisible();
});

test('a code resets the password', async ({ page, accounts, inbox }) => {
  const { email } = accounts.owner;
  await loadPath(page, '/');
  await pressButton(page, 'Forgot your password?');
  await fillInput(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillInput(page, '6-digit code', await inbox.waitForCode(email));
  await fillInput(page, 'New password', 'second password');
  await pressButton(page, 'Save and sign in');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await submitSignIn(page, { email, password: 'second password' });
  await expectHome(page);
});

test('an owner corrects and verifies their address in order to invite', async ({ page, inbox }) => {
  const [mistypedEmail, ownerEmail, invitedEmail] = ['typo', 'owner', 'invited'].map((prefix) => generateEmail(prefix));
  await submitSignUp(page, mistypedEmail);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Members/);
  await pressButton(page, 'Invite a member');
  await fillInput(page, 'Their email', invitedEmail);
  await page.getByRole('radio', { name: /^Supervisor/ }).click();
  await pressButton(page, 'Send invitation');

  await fillInput(page, 'Your email', ownerEmail);
  await pressButton(page, 'Send code');
  await fillInput(page, '6-digit code', await inbox.waitForCode(ownerEmail));
  await pressButton(page, 'Verify and send invitation');

  const invitation = page.getByRole('button', { name: invitedEmail });
  await expect(invitation).toContainText(/Supervisor.*Invited/);
  expect(inbox.getLastMessage(invitedEmail).text).toContain('Cañaveral del Norte');

  await invitation.click();
  await pressButton(page, 'Revoke invitation');
  await pressButton(page.getByRole('dialog', { name: 'Revoke this invitation?' }), 'Revoke invitation');
  await expect(invitation).toHaveCount(0);
});

test('an invited user joins with a code', async ({ page, api, inbox }) => {
  const email = generateEmail();
  const { id } = await api.post('/members', { email, role: 'technician' });
  await submitSignUp(page, email);
  await fillInput(page, '6-digit code', await inbox.waitForCode(email));
  await pressButton(page, 'Join the organisation');
  await expectHome(page);
  expect(await api.get(`/members/${id}`)).toMatchObject({ status: 'active', role: 'technician' });
});

test('an invited user creates their own organisation instead', async ({ page, api, inbox }) => {
  const email = generateEmail();
  await api.post('/members', { email, role: 'technician' });
  await submitSignUp(page, email);
  await fillInput(page, '6-digit code', await inbox.waitForCode(email));
  await pressButton(page, 'Create my own instead');
  await pressButton(page, 'Create my organisation');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Cañaveral del Norte' })).toBeVisible();
});

test("a role change and a removal reach the member's open app", async ({ openApp }) => {
  const ownerPage = await openApp({ path: '/members' });
  const memberPage = await openApp({ role: 'technician', path: '/members' });

  await pressButton(ownerPage, /^Demo Owner/);
  await ownerPage.getByRole('radio', { name: /^Technician/ }).click();
  await pressButton(ownerPage, 'Save');
  await expect(ownerPage.getByText('The organisation needs an owner')).toBeVisible();
  await pressButton(ownerPage, 'Close');

  await pressButton(ownerPage, /^Demo Technician/);
  await ownerPage.getByRole('radio', { name: /^Owner/ }).click();
  await pressButton(ownerPage, 'Save');
  await expect(ownerPage.getByText('Role saved')).toBeVisible();
  await syncNow(memberPage);
  await expect(memberPage.getByRole('button', { name: 'Invite a member' })).toBeVisible();

  await pressButton(ownerPage, /^Demo Technician/);
  await pressButton(ownerPage, 'Remove member');
  await pressButton(ownerPage.getByRole('dialog', { name: 'Remove this member?' }), 'Remove member');
  await expect(ownerPage.getByText('Member removed')).toBeVisible();
  await syncNow(memberPage);
  await expect(memberPage.getByText('Your session has ended')).toBeVisible();
});
