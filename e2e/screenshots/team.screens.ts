import accounts from '../../dev/accounts.json';
import { inviteStaff } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createLongNamedModel, LONG_EMAIL } from '../support/long-text';

test('team', async ({ phone, backend }) => {
  await inviteStaff(backend, LONG_EMAIL);
  await phone.openAs('admin', '/staff/more');
  await phone.captureWhenVisible('Insider editor', 'accounts/more');
  await phone.pressButton('Team and invitations');
  await phone.captureWhenVisible('booker', 'team/staff');
  await phone.pressButton(/^booker/);
  await phone.pressButton(/Remove account/);
  await phone.captureWhenVisible('Remove this account?', 'team/remove');
  await phone.pressButton('Cancel');
  await phone.selectOption('Talent');
  await phone.captureWhenVisible('Meher Sethi', 'team/talent');
  await phone.getInput('Search by name or email').fill('Zzyzx');
  await phone.captureWhenVisible('No one matches', 'team/no-results');
  await phone.selectOption('Invited');
  await phone.captureWhenVisible('Tara Pillai', 'team/invited');
  await phone.pressButton(/^lakshminarayanan/);
  await phone.captureWhenVisible('Resend invitation', 'team/invitation-actions');
  await phone.setOffline(true);
  await phone.pressButton(/Resend invitation/);
  await phone.captureWhenVisible('This needs a connection', 'team/offline');
});

test('team loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/users?*');
  await phone.failRequests('/invitations*');
  await phone.openAs('admin', '/staff/team');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await phone.captureScreen('team/loading');
  await phone.selectOption('Invited');
  await phone.captureWhenVisible('We couldn’t load this', 'team/error');
  await phone.openAs('staff', '/staff/team');
  await phone.captureWhenVisible('For admins only', 'team/forbidden');
});

test('invite', async ({ page, phone, backend }) => {
  await phone.openAs('admin', '/staff/invite?role=talent');
  await phone.pressButton('Send invitation');
  await phone.captureWhenVisible('Choose the model this', 'team/invite-invalid');
  await phone.selectOption('Admin');
  await phone.getInput('Their email').fill(accounts.staff.email);
  await phone.pressButton('Send invitation');
  await phone.captureWhenVisible('already has an account', 'team/invite-refused');
  await page.goto(`/staff/invite?modelId=${(await backend.findModel('Kabir Rao')).id}`);
  await phone.captureWhenVisible('Invite to the app', 'team/invite-model');
});

test('model account', async ({ phone, backend }) => {
  for (const [displayName, text, name] of [
    ['Meher Sethi', 'Remove account', 'active'],
    ['Tara Pillai', 'Resend', 'invited'],
    ['Kabir Rao', 'Invite to the app', 'none'],
  ]) {
    await phone.openAs('admin', `/staff/models/${(await backend.findModel(displayName)).id}`);
    await phone.captureWhenVisible(text, `team/model-account-${name}`);
  }
});

test('invited model with a long name and email', async ({ phone, backend }) => {
  const { id } = await createLongNamedModel(backend);
  await phone.openAs('admin', `/staff/invite?modelId=${id}`);
  await phone.captureWhenVisible('Lakshmipriya', 'team/invite-long-text');
  await backend.callApi('admin', 'POST', '/auth/invite', {
    data: { email: LONG_EMAIL, role: 'talent', modelId: id },
  });

  await phone.openAs('admin', `/staff/models/${id}`);
  await phone.captureWhenVisible('Resend', 'team/model-account-long-text');
  await phone.openAs('admin', '/staff/team?group=invited');
  await phone.captureWhenVisible('Lakshmipriya', 'team/invited-long-text');
  await phone.pressButton(/Lakshmipriya/);
  await phone.captureWhenVisible('Resend invitation', 'team/actions-long-text');
  await phone.pressButton('Revoke invitation');
  await phone.captureWhenVisible('Revoke this invitation?', 'team/revoke');

  await phone.failRequests('/models/*/account');
  await phone.openAs('staff', `/staff/models/${id}`);
  await phone.captureWhenVisible('Retry', 'team/model-account-error');
});

test.describe('without invitations', () => {
  test.use({ seed: 'empty' });

  test('team empty', async ({ phone }) => {
    await phone.openAs('admin', '/staff/team?group=invited');
    await phone.captureWhenVisible('No open invitations', 'team/no-invitations');
  });
});
