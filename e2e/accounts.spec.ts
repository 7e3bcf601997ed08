import accounts from '../dev/accounts.json';
import { openMailedLinkInApp, submitSignIn, waitForMailedLink } from './support/accounts';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'jasmine at dawn';
const HOUR_MS = 60 * 60 * 1000;

function getTab(phone, name) {
  return phone.page.getByRole('tab', { name });
}

async function confirmDialog(phone, name) {
  await phone.page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('acceptance check 12: after account deletion, sign-in fails and the model is not public', async ({
  page,
  phone,
}) => {
  await page.goto('/');
  await expect(phone.getText('Meher Sethi')).toBeVisible();
  await phone.selectTab('Sign in');
  await submitSignIn(phone, accounts.talent);

  await phone.selectTab('Profile');
  await phone.pressButton(/Settings/);
  await phone.pressButton('Delete account');
  await phone.getInput('Password').fill(accounts.talent.password);
  await phone.pressButton('Delete my account');
  await confirmDialog(phone, 'Delete for good');

  await expect(phone.getText('Welcome back')).toBeVisible();
  await submitSignIn(phone, accounts.talent);
  await expect(phone.getText('That email and password don’t match.')).toBeVisible();
  await phone.selectTab('Roster');
  await phone.getInput('Search by name').fill('Meher');
  await expect(phone.getText('No one called')).toBeVisible();
});

for (const [role, tabName] of [
  ['talent', 'Calendar'],
  ['staff', 'Dashboard'],
]) {
  test(`${role} sign-in opens ${tabName} and survives a restart`, async ({ page, phone }) => {
    await page.goto('/sign-in');
    await submitSignIn(phone, accounts[role]);
    await expect(getTab(phone, tabName)).toHaveAttribute('aria-selected', 'true');

    await page.goto('/');

    await expect(getTab(phone, tabName)).toHaveAttribute('aria-selected', 'true');
  });
}

test('an expired access token is refreshed without signing out', async ({ phone, backend }) => {
  await phone.openAs('admin', '/staff/more');
  await backend.setTime(new Date(Date.now() + HOUR_MS));

  await phone.pressButton('Team and invitations');

  await expect(phone.getText('booker')).toBeVisible();
});

test('sign-out revokes the session on the server', async ({ page, phone, backend, request }) => {
  await phone.openAs('staff', '/account/settings');
  const { refreshToken } = JSON.parse(
    await page.evaluate(() => localStorage.getItem('preview.tokens')),
  );

  await phone.pressButton('Sign out');
  await confirmDialog(phone, 'Sign out');

  await expect(phone.getText('Welcome back')).toBeVisible();
  await expect
    .poll(async () =>
      (await request.post(`${backend.apiUrl}/auth/refresh`, { data: { refreshToken } })).status(),
    )
    .toBe(401);
});

test('a removed user is sent to Sign in and keeps the shortlist', async ({
  page,
  phone,
  secondPhone,
}) => {
  await page.goto('/');
  await phone.pressButton('Add Ira Menon to shortlist');
  await phone.openAs('staff', '/staff/more');

  await secondPhone.openAs('admin', '/staff/team');
  await secondPhone.pressButton(/^booker/);
  await secondPhone.pressButton(/Remove account/);
  await confirmDialog(secondPhone, 'Remove');

  await expect(phone.getText('Your session has ended')).toBeVisible();
  await expect(getTab(phone, 'Shortlist, 1')).toBeVisible();
});

test('an invited model joins from the mailed link', async ({ phone, secondPhone, backend }) => {
  await phone.openAs('admin', '/staff/team?group=talent');
  await phone.pressButton('Invite someone');
  await phone.pressButton(/^Model:/);
  await phone.getInput('Search by name').fill('Kabir');
  await phone.pressButton(/Kabir Rao/);
  await phone.getInput('Their email').fill(' Kabir@Example.com ');
  await phone.pressButton('Send invitation');
  await expect(phone.page.getByRole('button', { name: /Kabir Rao.*Expires/ })).toBeVisible();

  await openMailedLinkInApp(secondPhone, await waitForMailedLink(backend, 'kabir@example.com'));
  await secondPhone.getInput('New password').fill(NEW_PASSWORD);
  await secondPhone.pressButton('Create account');

  await expect(getTab(secondPhone, 'Calendar')).toBeVisible();
});

test('a forgotten password is reset from the mailed link', async ({ page, phone, backend }) => {
  await page.goto('/sign-in');
  await phone.getInput('Email').fill(accounts.staff.email);
  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send link');
  await expect(phone.getText('Check your email')).toBeVisible();

  await openMailedLinkInApp(phone, await waitForMailedLink(backend, accounts.staff.email));
  await phone.getInput('New password').fill(NEW_PASSWORD);
  await phone.pressButton('Save and sign in');

  await expect(getTab(phone, 'Dashboard')).toBeVisible();
});

test('a reset on a signed-in phone leaves it signed in', async ({ phone, backend }) => {
  const { email } = accounts.admin;
  await phone.openAs('admin', '/staff');
  await backend.callApi(null, 'POST', '/auth/reset-request', { data: { email } });

  await openMailedLinkInApp(phone, await waitForMailedLink(backend, email));
  await phone.getInput('New password').fill(NEW_PASSWORD);
  await phone.pressButton('Save and sign in');

  await phone.selectTab('More');
  await phone.pressButton('Team and invitations');
  await expect(phone.getText('booker')).toBeVisible();
});
