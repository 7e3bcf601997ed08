import { expect, test } from '../support/fixtures';
import { lengthenBookingText, renameTalentModel } from '../support/long-text';
import {
  denyLocation,
  findTalentBooking,
  setLocationServices,
  setPositionNear,
} from '../support/shoots';

test('check-in', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend);
  await denyLocation(page);
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  await phone.pressButton('Check in');
  await phone.captureWhenVisible('No location access', 'check-in/denied');

  await setLocationServices(page, 'off');
  await phone.pressButton('Try again');
  await phone.captureWhenVisible('Location is off', 'check-in/services-off');

  await setLocationServices(page, 'on');
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(null);
  await phone.pressButton('Try again');
  await phone.captureWhenVisible('We couldn’t find you', 'check-in/no-fix');

  await setPositionNear(page, { ...booking, lng: booking.lng - 0.012 }, 700, 900);
  await phone.pressButton('Try again');
  await phone.captureWhenVisible('Far from the set', 'check-in/far');

  await setPositionNear(page, { ...booking, lng: booking.lng + 0.0008 }, -61);
  await phone.pressButton('Try again');
  await phone.captureWhenVisible('You’re on location', 'check-in/on-location');

  await phone.failRequests('/checkins', 409, 'This booking was cancelled, so you can’t check in.');
  await phone.pressButton('Confirm check-in');
  await phone.captureWhenVisible('was cancelled', 'check-in/refused');

  await page.unrouteAll();
  await phone.setOffline(true);
  await phone.pressButton('Confirm check-in');
  await phone.captureWhenVisible('keeps its original time', 'check-in/queued');

  await phone.setOffline(false);
  await expect(page.getByRole('status')).toHaveCount(0);
  await phone.captureWhenVisible('Checked in at', 'check-in/saved');

  await page.goto(`/talent/bookings/${booking.id}/check-in`);
  await phone.captureWhenVisible('You’re checked in', 'check-in/already-done');
});

test('check-in at a location with a long name', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend);
  await lengthenBookingText(backend, booking);
  await setPositionNear(page, booking, 1_150_000);
  await phone.openAs('talent', `/talent/bookings/${booking.id}/check-in`);
  await phone.captureWhenVisible('Far from the set', 'check-in/long-text');

  await phone.setOffline(true);
  await phone.pressButton('Confirm check-in');
  await expect(phone.getText('keeps its original time')).toBeVisible();
  await phone.failRequests(
    '/checkins',
    422,
    'Your phone’s clock is ahead. Correct it and try again.',
  );
  await phone.setOffline(false);
  await expect(page.getByRole('status')).toHaveCount(0);
  await phone.captureWhenVisible('wasn’t saved', 'check-in/refused-later');
});

test('check-in that is reviewed', async ({ phone, backend }) => {
  const booking = await findTalentBooking(backend);
  const { id } = await backend.callApi('talent', 'POST', '/checkins', {
    data: { bookingId: booking.id },
  });
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  await phone.captureWhenVisible('In review', 'check-in/in-review');

  await backend.callApi('staff', 'PATCH', `/checkins/${id}`, {
    data: { reviewStatus: 'disputed' },
  });
  await phone.captureWhenVisible('Disputed', 'check-in/disputed');
});

test('check-in before a reading', async ({ page, phone, backend }) => {
  const upcoming = await findTalentBooking(backend, 'Temple jewellery stills');
  await phone.openAs('talent', `/talent/bookings/${upcoming.id}/check-in`);
  await phone.captureWhenVisible('Check-in isn’t open', 'check-in/not-open');

  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => undefined;
  });
  await page.goto(`/talent/bookings/${(await findTalentBooking(backend)).id}/check-in`);
  await phone.captureWhenVisible('Finding you', 'check-in/locating');
});

test('check-in review', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/check-ins');
  await phone.captureWhenVisible('Far from the set', 'check-in-review/pending');

  await phone.selectOption('Accepted');
  await phone.captureWhenVisible('On location', 'check-in-review/accepted');

  await phone.selectOption('Disputed');
  await phone.captureWhenVisible('No disputed check-ins', 'check-in-review/empty');

  await phone.stallRequests('/checkins?*');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('check-in-review/loading');

  await phone.failRequests('/checkins?*');
  await page.reload();
  await phone.captureWhenVisible('We couldn’t load this', 'check-in-review/error');
});

test('check-in review with long text', async ({ page, phone, backend }) => {
  const booking = await findTalentBooking(backend);
  const { displayName } = await renameTalentModel(backend);
  await lengthenBookingText(backend, booking);
  await backend.callApi('talent', 'POST', '/checkins', {
    data: {
      bookingId: booking.id,
      lat: booking.lat + 1,
      lng: booking.lng,
      accuracyM: 1400,
      mocked: true,
    },
  });
  await phone.openAs('staff', '/staff/check-ins');
  const acceptButton = page.getByRole('button', { name: `Accept ${displayName}’s check-in` });
  await phone.captureScreen('check-in-review/long-text', acceptButton);

  await phone.failRequests('/checkins/*', 404, 'We couldn’t find that check-in.');
  await acceptButton.click();
  await phone.captureWhenVisible('couldn’t find', 'check-in-review/refused');

  await page.unrouteAll();
  await phone.setOffline(true);
  await acceptButton.click();
  await phone.captureWhenVisible('Waiting to send', 'check-in-review/offline');
});
