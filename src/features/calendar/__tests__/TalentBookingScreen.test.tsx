import { createFakeDevice } from '@test/fakes/device';
import { screen } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { startClockAt } from '@test/fakes/clock';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const user = buildUser('talent');

const NEW_YORK_NIGHT_SHOOT = buildBooking({
  callTime: '2027-03-13T22:00:00-05:00',
  wrapTime: '2027-03-14T06:00:00-04:00',
  timeZoneAbbreviation: 'EST',
  wrapTimeZoneAbbreviation: 'EDT',
});

function renderBooking(booking, device = undefined) {
  const routes = { 'GET /bookings': createPage([booking]) };
  return renderApp({ url: `/talent/bookings/${booking.id}`, user, routes, device });
}

beforeEach(() => startClockAt('2027-02-10T10:00:00+05:30'));

test('a booking shows its address, contact role, wardrobe and notes', async () => {
  const facts = { contactRole: 'Line producer', wardrobe: 'Nude basics', notes: 'Six looks' };

  await renderBooking(buildBooking(facts));

  for (const text of ['Amer Road, Jaipur 302002', ...Object.values(facts)]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('call and wrap have their own zones across a daylight-saving change', async () => {
  await renderBooking(NEW_YORK_NIGHT_SHOOT);

  expect(await screen.findByLabelText('Call 10:00 pm EST')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wrap, next day 6:00 am EDT')).toBeOnTheScreen();
});

test('a shoot abroad also gives its call in the phone’s time', async () => {
  await renderBooking(NEW_YORK_NIGHT_SHOOT);

  expect(await screen.findByText(/the call is at 8:30 am on Sun 14 Mar/)).toBeOnTheScreen();
});

test('the reminder row says when the phone blocks notifications', async () => {
  const device = createFakeDevice();
  device.notifications.permission = 'blocked';

  await renderBooking(buildBooking(), device);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a cancelled booking shows a notice in place of the check-in button', async () => {
  await renderBooking(buildBooking({ status: 'cancelled' }));

  expect(await screen.findByText(/You’re not needed on set/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('the location opens in the map app', async () => {
  const { device } = await renderBooking(buildBooking());

  await pressButton('Open in Maps');

  expect(device.location.openMap).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 26.9124, lng: 75.7873 }),
  );
});

test('a booking that is no longer this model’s shows the not-found state', async () => {
  await renderApp({
    url: '/talent/bookings/reassigned',
    user,
    routes: {
      'GET /bookings': createPage([]),
      'GET /bookings/reassigned': createProblem(404, 'Not found'),
    },
  });

  expect(await screen.findByText('Not in your calendar')).toBeOnTheScreen();
});

test('a phone without a map app says so', async () => {
  const { device } = await renderBooking(buildBooking());
  device.location.openMap.mockRejectedValue(new Error('No activity handles the geo: URI'));

  await pressButton('Open in Maps');

  expect(device.toast.show).toHaveBeenCalledWith('This phone has no map app to open.');
});
