import accounts from '../../dev/accounts.json';
import {
  openMailedLinkInApp,
  submitSignIn,
  waitForMail,
  waitForMailedLink,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';

const LONG_EMAIL = 'lakshminarayanan.venkataraghavan@bandrapicturecompany.example.com';

async function captureWhenVisible(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await phone.captureScreen(`accounts/${name}`);
}

function inviteStaff(backend, email) {
  return backend.callApi('admin', 'POST', '/auth/invite', { data: { email, role: 'staff' } });
}

test('sign in', async ({ page, phone }) => {
  await page.goto('/sign-in');
  await captureWhenVisible(phone, 'Welcome back', 'sign-in');
  await phone.pressButton('Sign in');
  await captureWhenVisible(phone, 'Enter your password', 'sign-in-invalid');
  await submitSignIn(phone, { ...accounts.staff, password: 'wrong password' });
  await captureWhenVisible(phone, 'don’t match', 'sign-in-refused');
  await phone.stallRequests('/auth/login');
  await phone.pressButton('Sign in');
  await phone.captureScreen('accounts/sign-in-submitting');
});

test('session expiry', async ({ phone, backend }) => {
  await phone.openAs('admin', '/staff/more');
  await expect(phone.getText('Team and invitations')).toBeVisible();
  await backend.setTime(new Date(Date.now() + 61 * 24 * 60 * 60 * 1000));
  await backend.runJob('delete-expired-tokens');
  await captureWhenVisible(phone, 'Your session has ended', 'sign-in-expired');
});

test('password reset', async ({ page, phone, backend }) => {
  await page.goto('/forgot-password');
  await captureWhenVisible(phone, 'Forgot your password?', 'forgot-password');
  await phone.getInput('Email').fill(accounts.staff.email);
  await phone.pressButton('Send link');
  await captureWhenVisible(phone, 'Check your email', 'forgot-password-sent');

  const url = await waitForMailedLink(backend, accounts.staff.email);
  await openMailedLinkInApp(phone, url);
  await captureWhenVisible(phone, 'Choose a new password', 'reset-password');
  await page.goto('/reset-password?token=expired');
  await captureWhenVisible(phone, 'no longer works', 'reset-password-expired');

  await page.goto(url);
  await captureWhenVisible(phone, 'Or continue here', 'page-reset');
  await page.getByLabel('New password').fill('jasmine at dawn');
  await page.getByLabel('Type it again').fill('jasmine at dawn');
  await phone.pressButton('Save password');
  await captureWhenVisible(phone, 'Password changed', 'page-reset-done');
  await page.goto(url);
  await captureWhenVisible(phone, 'no longer works', 'page-reset-expired');

  await page.setContent((await waitForMail(backend, accounts.staff.email)).html);
  await phone.captureScreen('accounts/mail-reset');
});

test('invitation', async ({ page, phone, backend }) => {
  await inviteStaff(backend, 'devika@example.com');
  const url = await waitForMailedLink(backend, 'devika@example.com');
  await phone.openAs('admin', '/staff');
  await openMailedLinkInApp(phone, url);
  await phone.getInput('New password').fill('short');
  await phone.pressButton('Create account');
  await captureWhenVisible(phone, 'Use at least 10', 'accept-invitation');
  await page.goto('/accept-invitation?token=expired');
  await captureWhenVisible(phone, 'no longer works', 'accept-invitation-expired');
  await page.goto(url);
  await captureWhenVisible(phone, 'Or continue here', 'page-invitation');
  await page.setContent((await waitForMail(backend, 'devika@example.com')).html);
  await phone.captureScreen('accounts/mail-invitation');
});

test('team', async ({ phone, backend }) => {
  await inviteStaff(backend, LONG_EMAIL);
  await phone.openAs('admin', '/staff/more');
  await captureWhenVisible(phone, 'Insider editor', 'more');
  await phone.pressButton('Team and invitations');
  await captureWhenVisible(phone, 'booker', 'team-staff');
  await phone.pressButton(/^booker/);
  await phone.pressButton(/Remove account/);
  await captureWhenVisible(phone, 'Remove this account?', 'team-remove');
  await phone.pressButton('Cancel');
  await phone.selectOption('Talent');
  await captureWhenVisible(phone, 'Meher Sethi', 'team-talent');
  await phone.getInput('Search by name or email').fill('Zzyzx');
  await captureWhenVisible(phone, 'No one matches', 'team-no-results');
  await phone.selectOption('Invited');
  await captureWhenVisible(phone, 'Tara Pillai', 'team-invited');
  await phone.pressButton(/Tara Pillai/);
  await captureWhenVisible(phone, 'Resend invitation', 'team-invitation-actions');
  await phone.setOffline(true);
  await phone.pressButton(/Resend invitation/);
  await captureWhenVisible(phone, 'This needs a connection', 'team-offline');
});

test('team loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/users?*');
  await phone.failRequests('/invitations*');
  await phone.openAs('admin', '/staff/team');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await phone.captureScreen('accounts/team-loading');
  await phone.selectOption('Invited');
  await captureWhenVisible(phone, 'We couldn’t load this', 'team-error');
  await phone.openAs('staff', '/staff/team');
  await captureWhenVisible(phone, 'For admins only', 'team-forbidden');
});

test('invite', async ({ page, phone, backend }) => {
  await phone.openAs('admin', '/staff/invite?role=talent');
  await phone.pressButton('Send invitation');
  await captureWhenVisible(phone, 'Choose the model this', 'invite-invalid');
  await phone.selectOption('Admin');
  await phone.getInput('Their email').fill(accounts.staff.email);
  await phone.pressButton('Send invitation');
  await captureWhenVisible(phone, 'already has an account', 'invite-refused');
  await page.goto(`/staff/invite?modelId=${(await backend.findModel('Kabir Rao')).id}`);
  await captureWhenVisible(phone, 'Invite to the app', 'invite-model');
});

test('model account', async ({ phone, backend }) => {
  for (const [displayName, text, name] of [
    ['Meher Sethi', accounts.talent.email, 'active'],
    ['Tara Pillai', 'Resend', 'invited'],
    ['Kabir Rao', 'Invite to the app', 'none'],
  ]) {
    await phone.openAs('admin', `/staff/models/${(await backend.findModel(displayName)).id}`);
    await phone.getText(text).scrollIntoViewIfNeeded();
    await phone.captureScreen(`accounts/model-account-${name}`);
  }
});

test('settings and deletion', async ({ page, phone, backend }) => {
  await phone.openAs('talent', '/account/settings');
  await captureWhenVisible(phone, 'Privacy notice', 'settings-talent');
  await phone.pressButton('Sign out');
  await captureWhenVisible(phone, 'Sign out?', 'sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton('Delete account');
  await captureWhenVisible(phone, 'What goes', 'delete-talent');
  await phone.getInput('Password').fill('wrong password');
  await phone.pressButton('Delete my account');
  await captureWhenVisible(phone, 'Delete your account?', 'delete-confirm');
  await phone.pressButton('Delete for good');
  await captureWhenVisible(phone, 'That isn’t your password', 'delete-wrong-password');

  await phone.openAs('admin', '/account/settings');
  await captureWhenVisible(phone, 'Privacy notice', 'settings-staff');
  await phone.pressButton('Delete account');
  await phone.getInput('Password').fill(accounts.admin.password);
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');
  await captureWhenVisible(phone, 'only admin account', 'delete-last-admin');

  await page.goto(`${backend.apiUrl}/delete-account`);
  await captureWhenVisible(phone, 'What goes', 'page-delete');
  await page.getByLabel('Email').fill(accounts.talent.email);
  await page.getByLabel('Password').fill(accounts.talent.password);
  await page.getByRole('checkbox').check();
  await page.getByRole('link', { name: 'privacy notice' }).scrollIntoViewIfNeeded();
  await phone.captureScreen('accounts/page-delete-form');
  await phone.pressButton('Delete my account');
  await captureWhenVisible(phone, 'Your account is deleted', 'page-delete-done');
});

test.describe('without invitations', () => {
  test.use({ seed: 'empty' });

  test('team empty', async ({ phone }) => {
    await phone.openAs('admin', '/staff/team?group=invited');
    await captureWhenVisible(phone, 'No open invitations', 'team-no-invitations');
  });
});

test.describe('on a small phone', () => {
  test.use({ seed: 'empty', viewport: { width: 320, height: 568 } });

  test('sign in and team', async ({ page, phone, backend }) => {
    await page.goto('/sign-in');
    await captureWhenVisible(phone, 'Welcome back', 'sign-in-small');
    await inviteStaff(backend, LONG_EMAIL);
    await phone.openAs('admin', '/staff/team?group=invited');
    await captureWhenVisible(phone, 'Expires', 'team-small');
  });
});
