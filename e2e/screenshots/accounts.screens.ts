import accounts from '../../dev/accounts.json';
import { inviteStaff, openMailedLinkInApp, waitForMailedLink } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { LONG_EMAIL } from '../support/long-text';

test('settings and deletion', async ({ phone }) => {
  await phone.openAs('talent', '/account/settings');
  await phone.captureWhenVisible('Signed in', 'accounts/settings-talent');
  await phone.pressButton('Sign out');
  await phone.captureWhenVisible('Sign out?', 'accounts/sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton('Delete account');
  await phone.captureWhenVisible('What goes', 'accounts/delete-talent');
  await phone.getInput('Password').fill('wrong password');
  await phone.pressButton('Delete my account');
  await phone.captureWhenVisible('Delete your account?', 'accounts/delete-confirm');
  await phone.pressButton('Delete for good');
  await phone.captureWhenVisible('That isn’t your password', 'accounts/delete-wrong-password');

  await phone.openAs('admin', '/account/settings');
  await phone.captureWhenVisible('Privacy notice', 'accounts/settings-staff');
  await phone.pressButton('Delete account');
  await phone.getInput('Password').fill(accounts.admin.password);
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');
  await phone.captureWhenVisible('only admin account', 'accounts/delete-last-admin');
});

test('settings with a long email', async ({ phone, backend }) => {
  await inviteStaff(backend, LONG_EMAIL);
  await openMailedLinkInApp(phone, await waitForMailedLink(backend, LONG_EMAIL));
  await phone.getInput('New password').fill('jasmine at dawn');
  await phone.pressButton('Create account');
  await phone.selectTab('More');
  await expect(phone.page.getByRole('status')).toHaveCount(0);
  await phone.captureWhenVisible(LONG_EMAIL, 'accounts/more-long-text');
  await phone.pressButton(/^Settings/);
  await phone.captureWhenVisible('Signed in', 'accounts/settings-long-text');
});

test('deletion page', async ({ page, phone, backend }) => {
  async function fillForm(password) {
    await page.getByLabel('Email').fill(accounts.talent.email);
    await page.getByLabel('Password').fill(password);
    await page.getByRole('checkbox').check();
  }

  await page.goto(`${backend.apiUrl}/delete-account`);
  await phone.captureWhenVisible('What goes', 'accounts/page-delete');
  await fillForm('wrong password');
  await phone.captureWhenVisible('privacy notice', 'accounts/page-delete-form');
  await phone.pressButton('Delete my account');
  await expect(page.getByRole('alert')).toBeInViewport();
  await phone.captureWhenVisible('Nothing was deleted', 'accounts/page-delete-refused');
  await fillForm(accounts.talent.password);
  await phone.pressButton('Delete my account');
  await phone.captureWhenVisible('Your account is deleted', 'accounts/page-delete-done');
});
