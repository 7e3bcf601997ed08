import { expect, test } from './support/fixtures';
import { denyLocation, findTalentBooking, setPositionNear } from './support/shoots';

const MINUTE_MS = 60_000;

async function listCheckIns(backend, booking) {
  const params = { bookingId: booking.id };
  return (await backend.callApi('staff', 'GET', '/checkins', { params })).items;
}

async function openCheckIn(phone, booking) {
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  await phone.pressButton('Check in');
}

test('acceptance check 8: a check-in 100 m from the site is saved as ok and disables the button', async ({
  page,
  phone,
  backend,
}) => {
  const booking = await findTalentBooking(backend);
  await setPositionNear(page, booking, 100);
  await openCheckIn(phone, booking);
  await expect(phone.getText('100 m away')).toBeVisible();

  await phone.pressButton('Confirm check-in');

  await expect(page.getByRole('button', { name: 'Checked in' })).toBeDisabled();
  expect(await listCheckIns(backend, booking)).toMatchObject([{ flag: 'ok', distanceM: 100 }]);
});

test('acceptance check 9: a check-in with location denied is saved as no_location for staff review', async ({
  page,
  phone,
  secondPhone,
  backend,
}) => {
  const booking = await findTalentBooking(backend);
  await denyLocation(page);
  await openCheckIn(phone, booking);
  await expect(phone.getText('No location access')).toBeVisible();

  await phone.pressButton('Check in with no location');

  await expect(phone.getText('In review')).toBeVisible();
  expect(await listCheckIns(backend, booking)).toMatchObject([{ flag: 'no_location' }]);
  await secondPhone.openAs('staff', '/staff/check-ins');
  await expect(
    secondPhone.page.getByRole('button', { name: 'Accept Meher Sethi’s check-in' }),
  ).toBeVisible();
});

test('an offline check-in survives a restart and arrives with its original time', async ({
  page,
  phone,
  backend,
}) => {
  const booking = await findTalentBooking(backend);
  const checkInTime = new Date(booking.callTime);
  await setPositionNear(page, booking, 100);
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  // The cache's throttled saves stop once the clock is fixed.
  await phone.waitForSavedData(booking.id);
  await page.clock.setFixedTime(checkInTime);
  await phone.setOffline(true);
  await phone.pressButton('Check in');
  await phone.pressButton('Confirm check-in');
  await expect(phone.getText('Your check-in keeps its original time')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Checked in' })).toBeDisabled();
  await backend.setTime(new Date(checkInTime.getTime() + 90 * MINUTE_MS));

  await phone.setOffline(false);

  await expect
    .poll(() => listCheckIns(backend, booking))
    .toMatchObject([{ at: checkInTime.toISOString(), reviewReasons: ['delayed'] }]);
});

test('a dispute reaches the model’s booking', async ({ phone, secondPhone, backend }) => {
  const booking = await findTalentBooking(backend);
  await backend.callApi('talent', 'POST', '/checkins', { data: { bookingId: booking.id } });
  await phone.openAs('talent', `/talent/bookings/${booking.id}`);
  await secondPhone.openAs('staff', '/staff/check-ins');

  await secondPhone.pressButton('Dispute Meher Sethi’s check-in');

  await expect(phone.getText('Disputed')).toBeVisible();
});

test('a checked-in booking shows as completed after wrap', async ({ phone, backend }) => {
  const booking = await findTalentBooking(backend);
  await backend.callApi('talent', 'POST', '/checkins', { data: { bookingId: booking.id } });
  await backend.setTime(new Date(Date.parse(booking.wrapTime) + MINUTE_MS));

  await backend.runJob('complete-bookings');

  await phone.openAs('talent', '/talent');
  await expect(phone.page.getByRole('button', { name: /Studio Neel.*Completed/ })).toBeVisible();
});
