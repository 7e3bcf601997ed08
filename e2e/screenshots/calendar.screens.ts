import { expect, test } from '../support/fixtures';
import { blockNotifications, findTalentBooking, getReminderTime } from '../support/shoots';

const HOUR_MS = 3_600_000;

async function captureBooking(phone, booking, name) {
  await phone.page.goto(`/talent/bookings/${booking.id}`);
  await expect(phone.page.getByRole('heading', { name: booking.title })).toBeVisible();
  await phone.captureScreen(`talent-booking/${name}`);
}

test('calendar', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend, 'Temple jewellery stills');
  await phone.openAs('talent', '/talent');
  await expect(phone.getText('Shooting now').first()).toBeVisible();
  await phone.captureScreen('calendar/shooting-now');

  await page.clock.setSystemTime(Date.parse(booking.callTime) - 11 * HOUR_MS);
  await page.reload();
  await expect(phone.getText('Tomorrow')).toBeVisible();
  await phone.captureScreen('calendar/free-day');

  await page.clock.setSystemTime(await getReminderTime(page, booking));
  await expect(page.getByRole('button', { name: /^Call time/ })).toBeVisible();
  await phone.captureScreen('calendar/reminder-delivered');

  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.parse(booking.callTime) - HOUR_MS);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('calendar/offline-saved');
});

test('calendar without data', async ({ page, phone, backend }) => {
  await phone.stallRequests('/bookings?*');
  await phone.openAs('talent', '/talent');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('calendar/loading');

  await phone.failRequests('/bookings?*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('calendar/error');

  await page.unroute(`${backend.apiUrl}/bookings?*`);
  await page.clock.setSystemTime(Date.now() + 90 * 24 * HOUR_MS);
  await page.reload();
  await expect(phone.getText('No confirmed calls ahead')).toBeVisible();
  await phone.captureScreen('calendar/empty');
});

test('talent booking', async ({ page, phone, backend }) => {
  const cancelled = await findTalentBooking(backend, 'Skincare film');
  await backend.callApi('staff', 'PATCH', `/bookings/${cancelled.id}`, {
    data: { status: 'cancelled' },
  });
  await phone.openAs('talent', '/talent');
  const titles = {
    open: 'Festive campaign',
    upcoming: 'Temple jewellery stills',
    option: 'Cover fitting',
    abroad: 'Resort preview',
    completed: 'Bridal lookbook',
    cancelled: 'Skincare film',
  };
  for (const [name, title] of Object.entries(titles)) {
    await captureBooking(phone, await findTalentBooking(backend, title), name);
  }

  await page.goto(`/talent/bookings/${crypto.randomUUID()}`);
  await expect(phone.getText('Not in your calendar')).toBeVisible();
  await phone.captureScreen('talent-booking/not-found');
});

test('reminder settings', async ({ page, phone }) => {
  await blockNotifications(page);
  await phone.openAs('talent', '/talent');
  await expect(phone.getText('reminders can’t reach you')).toBeVisible();
  await phone.captureScreen('reminders/calendar-blocked');

  await page.goto('/account/settings');
  await expect(phone.getText('reminders can’t reach you')).toBeVisible();
  await phone.captureScreen('reminders/settings-blocked');

  await page.getByRole('switch', { name: 'Call-time reminders' }).click();
  await phone.captureScreen('reminders/settings-off');
});
