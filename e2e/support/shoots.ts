import { getPositionNorthOf } from '../../test/factories/check-ins';

/** Meher Sethi's seeded booking with `title`. "Festive campaign" is open for check-in. */
export async function findTalentBooking(backend, title = 'Festive campaign') {
  const { items } = await backend.callApi('talent', 'GET', '/bookings');
  return items.find((booking) => booking.title === title);
}

export async function setPositionNear(page, site, distanceM, accuracy = 12) {
  const { lat, lng } = getPositionNorthOf(site, distanceM);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** An empty list of granted permissions denies them all. */
export function denyLocation(page) {
  return page.context().grantPermissions([]);
}

export function setLocationServices(page, state: 'on' | 'off') {
  return page.evaluate((value) => localStorage.setItem('preview.locationServices', value), state);
}

export function blockNotifications(page) {
  return page.addInitScript(() => {
    localStorage.setItem('preview.notificationPermission', 'blocked');
  });
}

/** The trigger time of the booking's reminder in the notification stand-in, if it has one. */
export function getReminderTime(page, booking) {
  return page.evaluate((bookingId) => {
    const reminders = JSON.parse(localStorage.getItem('preview.notifications') ?? '[]');
    return reminders.find(({ id }) => id === bookingId)?.triggerAt;
  }, booking.id);
}
