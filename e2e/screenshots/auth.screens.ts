import accounts from '../../dev/accounts.json';
import {
  inviteStaff,
  openMailedLinkInApp,
  submitSignIn,
  waitForMailedLink,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { LONG_EMAIL } from '../support/long-text';

test('sign in', async ({ page, phone }) => {
  await page.goto('/sign-in');
  await phone.captureWhenVisible('Welcome back', 'auth/sign-in');
  await phone.pressButton('Sign in');
  await phone.captureWhenVisible('Enter your password', 'auth/sign-in-invalid');
  await submitSignIn(phone, { ...accounts.staff, password: 'wrong password' });
  await phone.captureWhenVisible('don’t match', 'auth/sign-in-refused');
  await phone.stallRequests('/auth/login');
  await phone.pressButton('Sign in');
  await phone.captureScreen('auth/sign-in-submitting');
});

test('session expiry', async ({ phone, backend }) => {
  await phone.openAs('admin', '/staff/more');
  await expect(phone.getText('Team and invitations')).toBeVisible();
  await backend.setTime(new Date(Date.now() + 61 * 24 * 60 * 60 * 1000));
  await backend.runJob('delete-expired-tokens');
  await phone.captureWhenVisible('Your session has ended', 'auth/sign-in-expired');
});

test('password reset', async ({ page, phone, backend }) => {
  await page.goto('/forgot-password');
  await phone.captureWhenVisible('Forgot your password?', 'auth/forgot-password');
  await phone.getInput('Email').fill(accounts.staff.email);
  await phone.pressButton('Send link');
  await phone.captureWhenVisible('Check your email', 'auth/forgot-password-sent');

  const url = await waitForMailedLink(backend, accounts.staff.email);
  await openMailedLinkInApp(phone, url);
  await phone.captureWhenVisible('Choose a new password', 'auth/reset-password');
  await page.goto('/reset-password?token=expired');
  await phone.captureWhenVisible('no longer works', 'auth/reset-password-expired');

  await page.goto(url);
  await phone.captureWhenVisible('Or continue here', 'auth/page-reset');
  await page.getByLabel('New password').fill('jasmine at dawn');
  await page.getByLabel('Type it again').fill('jasmine at dusk');
  await phone.pressButton('Save password');
  await phone.captureWhenVisible('don’t match', 'auth/page-reset-refused');
  await page.getByLabel('New password').fill('jasmine at dawn');
  await page.getByLabel('Type it again').fill('jasmine at dawn');
  await phone.pressButton('Save password');
  await phone.captureWhenVisible('Password changed', 'auth/page-reset-done');
  await page.goto(url);
  await phone.captureWhenVisible('no longer works', 'auth/page-reset-expired');
});

test('mailed link without data', async ({ page, phone }) => {
  await phone.stallRequests('/auth/reset-details?*');
  await page.goto('/reset-password?token=unanswered');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('auth/link-loading');

  await page.unrouteAll();
  await phone.setOffline(true);
  await page.reload();
  await phone.captureWhenVisible('You’re offline', 'auth/link-offline');
});

test('invitation', async ({ page, phone, backend }) => {
  await inviteStaff(backend, LONG_EMAIL);
  const url = await waitForMailedLink(backend, LONG_EMAIL);
  await phone.openAs('admin', '/staff');
  await openMailedLinkInApp(phone, url);
  await phone.getInput('New password').fill('short');
  await phone.pressButton('Create account');
  await phone.captureWhenVisible('Use at least 10', 'auth/accept-invitation');
  await page.goto('/accept-invitation?token=expired');
  await phone.captureWhenVisible('no longer works', 'auth/accept-invitation-expired');
  await page.goto(url);
  await phone.captureWhenVisible('Or continue here', 'auth/page-invitation');
});
