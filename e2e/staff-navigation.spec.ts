import { expect, test } from './support/fixtures';

test('each dashboard count opens its list', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff');

  for (const [countName, expectedText] of [
    [/^New enquiries/, 'Sahyadri Outdoors'],
    [/^Check-ins to review/, 'Far from the set'],
    [/^Media to approve/, 'Approve all'],
  ]) {
    await phone.pressButton(countName);
    await expect(phone.getText(expectedText).first()).toBeVisible();
    await phone.pressButton('Back');
  }
  await phone.pressButton(/^Bookings today/);
  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();
});

test('today’s count opens the agenda without its earlier filter', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/bookings');
  await phone.pressButton('Filter by status');
  await phone.pressButton(/^Cancelled/);
  await phone.selectTab('Dashboard');

  await phone.pressButton(/^Bookings today/);

  await expect(page.getByRole('button', { name: 'Filter by status' })).toBeVisible();
});

test('each row of More opens its screen', async ({ phone }) => {
  await phone.openAs('admin', '/staff/more');

  for (const [rowName, expectedText] of [
    [/^Enquiries/, 'Sahyadri Outdoors'],
    [/^Check-ins/, 'Far from the set'],
    [/^Media.*to approve/, 'Approve all'],
    [/^Auditions/, 'Bridal couture week casting'],
    [/^Insider editor/, 'Drafts'],
    [/^Team and invitations/, 'booker'],
    [/^Settings/, 'Delete account'],
  ]) {
    await phone.pressButton(rowName);
    await expect(phone.getText(expectedText).first()).toBeVisible();
    await phone.pressButton('Back');
  }
});
