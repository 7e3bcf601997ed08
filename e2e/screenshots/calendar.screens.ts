import { expect, test } from '../support/fixtures';
import { lengthenBookingText } from '../support/long-text';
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

test('calendar in other months', async ({ phone }) => {
  await phone.openAs('talent', '/talent');
  await phone.pressButton('Previous month');
  await phone.captureScreen('calendar/previous-month');

  await phone.pressButton('Today');
  await phone.captureScreen('calendar/up-next', phone.getText('Confirmed').last());
});

test('calendar and booking with long text', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend);
  await lengthenBookingText(backend, booking);
  await phone.openAs('talent', '/talent');
  await phone.captureScreen('calendar/long-text', phone.getText('Up next'));

  await phone.pressButton(/Check-in is open/);
  await phone.captureWhenVisible('festive campaign', 'talent-booking/long-text');
  await phone.captureWhenVisible('West Nada', 'talent-booking/long-address');

  await phone.waitForSavedData(booking.id);
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await page.reload();
  await phone.captureWhenVisible('Showing what was saved', 'talent-booking/offline-saved');
});

test('talent booking without data', async ({ page, phone }) => {
  await phone.stallRequests('/bookings?*');
  await phone.openAs('talent', `/talent/bookings/${crypto.randomUUID()}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('talent-booking/loading');

  await phone.failRequests('/bookings?*');
  await phone.failRequests('/bookings/*');
  await page.reload();
  await phone.captureWhenVisible('We couldn’t load this', 'talent-booking/error');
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

test('reminder settings', async ({ page, phone, backend }) => {
  await blockNotifications(page);
  await phone.openAs('talent', '/talent');
  await expect(phone.getText('reminders can’t reach you')).toBeVisible();
  await phone.captureScreen('reminders/calendar-blocked');

  await page.goto(
    `/talent/bookings/${(await findTalentBooking(backend, 'Temple jewellery stills')).id}`,
  );
  await phone.captureScreen(
    'reminders/booking-blocked',
    page.getByRole('button', { name: 'Change reminder' }),
  );

  await page.goto('/account/settings');
  await expect(phone.getText('reminders can’t reach you')).toBeVisible();
  await phone.captureScreen('reminders/settings-blocked');

  await phone.failRequests('/me', 422, 'Choose one of the listed times.');
  await phone.selectOption('12 hours');
  await phone.captureWhenVisible('Choose one of', 'reminders/settings-refused');

  await page.unrouteAll();
  await page.getByRole('switch', { name: 'Call-time reminders' }).click();
  await phone.captureScreen('reminders/settings-off');
});
