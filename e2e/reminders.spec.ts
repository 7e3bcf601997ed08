import accounts from '../dev/accounts.json';
import { expect, test } from './support/fixtures';
import { findTalentBooking, getReminderTime } from './support/shoots';

const MINUTE_MS = 60_000;
const UPCOMING_TITLE = 'Temple jewellery stills';

function expectLeadTime(page, booking, leadMin) {
  return expect
    .poll(() => getReminderTime(page, booking))
    .toBe(Date.parse(booking.callTime) - leadMin * MINUTE_MS);
}

test('acceptance check 7: with a 60-minute lead, a notification arrives 60 minutes before call', async ({
  page,
  phone,
  backend,
}) => {
  const booking = await findTalentBooking(backend, UPCOMING_TITLE);
  const dueTime = Date.parse(booking.callTime) - 60 * MINUTE_MS;
  const notification = page.getByRole('button', { name: /^Call time 10:00 am IST/ });
  await page.clock.install();
  await phone.openAs('talent', '/account/settings');
  await phone.selectOption('1 hour');
  await expectLeadTime(page, booking, 60);

  await page.clock.pauseAt(dueTime - 1000);
  await expect(notification).toHaveCount(0);
  await page.clock.runFor(2000);

  await expect(notification).toBeVisible();
});

test('tapping a reminder opens its booking', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend, UPCOMING_TITLE);
  await page.clock.install();
  await phone.openAs('talent', '/talent');
  await expectLeadTime(page, booking, 120);
  await page.clock.setSystemTime(await getReminderTime(page, booking));

  await phone.pressButton(/^Call time/);

  await expect(page.getByRole('heading', { name: UPCOMING_TITLE })).toBeVisible();
});

test('a booking that staff cancel loses its reminder', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend, UPCOMING_TITLE);
  await phone.openAs('talent', '/talent');
  await expectLeadTime(page, booking, 120);

  await backend.callApi('staff', 'PATCH', `/bookings/${booking.id}`, {
    data: { status: 'cancelled' },
  });

  await expect.poll(() => getReminderTime(page, booking)).toBeUndefined();
});

test('deleting the account cancels its reminders', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend, UPCOMING_TITLE);
  await phone.openAs('talent', '/account/delete');
  await expectLeadTime(page, booking, 120);

  await phone.getInput('Password').fill(accounts.talent.password);
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');

  await expect.poll(() => getReminderTime(page, booking)).toBeUndefined();
});
