import { expect, test } from '../support/fixtures';
import { denyLocation, findTalentBooking, setPositionNear } from '../support/shoots';

async function captureWhenVisible(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await phone.captureScreen(name);
}

test('check-in', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend);
  await denyLocation(page);
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  await phone.pressButton('Check in');
  await captureWhenVisible(phone, 'No location access', 'check-in/denied');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(null);
  await phone.pressButton('Try again');
  await captureWhenVisible(phone, 'We couldn’t find you', 'check-in/no-fix');

  await setPositionNear(page, { ...booking, lng: booking.lng - 0.012 }, 700, 900);
  await phone.pressButton('Try again');
  await captureWhenVisible(phone, 'Away from the set', 'check-in/far');

  await setPositionNear(page, { ...booking, lng: booking.lng + 0.0008 }, -61);
  await phone.pressButton('Try again');
  await captureWhenVisible(phone, 'You’re on location', 'check-in/on-location');

  await phone.failRequests('/checkins', 409, 'This booking was cancelled, so you can’t check in.');
  await phone.pressButton('Confirm check-in');
  await captureWhenVisible(phone, 'was cancelled', 'check-in/refused');

  await page.unrouteAll();
  await phone.setOffline(true);
  await phone.pressButton('Confirm check-in');
  await captureWhenVisible(phone, 'keeps its original time', 'check-in/queued');

  await phone.setOffline(false);
  await expect(page.getByRole('status')).toHaveCount(0);
  await captureWhenVisible(phone, 'Checked in at', 'check-in/saved');
});

test('check-in before a reading', async ({ page, phone, backend }) => {
  const upcoming = await findTalentBooking(backend, 'Temple jewellery stills');
  await phone.openAs('talent', `/talent/bookings/${upcoming.id}/check-in`);
  await captureWhenVisible(phone, 'Check-in isn’t open', 'check-in/not-open');

  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => undefined;
  });
  await page.goto(`/talent/bookings/${(await findTalentBooking(backend)).id}/check-in`);
  await captureWhenVisible(phone, 'Finding you', 'check-in/locating');
});

test('check-in review', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/check-ins');
  await captureWhenVisible(phone, 'Far from the set', 'check-in-review/pending');

  await phone.selectOption('Accepted');
  await captureWhenVisible(phone, 'On location', 'check-in-review/accepted');

  await phone.selectOption('Disputed');
  await captureWhenVisible(phone, 'No disputed check-ins', 'check-in-review/empty');

  await phone.stallRequests('/checkins?*');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('check-in-review/loading');

  await phone.failRequests('/checkins?*');
  await page.reload();
  await captureWhenVisible(phone, 'We couldn’t load this', 'check-in-review/error');
});
