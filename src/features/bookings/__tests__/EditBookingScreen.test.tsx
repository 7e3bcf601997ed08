import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { throwNetworkError } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const booking = buildBooking({ id: 'festive' });

async function renderForm(routes = {}) {
  const app = await renderApp({
    url: '/staff/bookings/festive/edit',
    user: buildUser('staff'),
    routes: {
      'GET /bookings/festive': booking,
      'PATCH /bookings/festive': booking,
      'POST /bookings/overlap-search': { items: [] },
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return app;
}

async function saveAndGetChanges(api) {
  fireEvent.press(screen.getByRole('button', { name: 'Save booking' }));
  await waitFor(() => expect(api.getRequests('PATCH /bookings/festive')).toHaveLength(1));
  return api.getRequests('PATCH /bookings/festive')[0].body;
}

test('an edit sends only the changed field', async () => {
  const { api } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Rate'), '1,50,000');

  expect(await saveAndGetChanges(api)).toEqual({ rate: '1,50,000' });
});

test('an edit does not revert a field that another booker changed meanwhile', async () => {
  const { api, services } = await renderForm();
  api.on('GET /bookings/festive', { ...booking, notes: 'Bring a coat' });
  await act(() => services.queryClient.invalidateQueries());

  fireEvent.changeText(screen.getByLabelText('Wardrobe'), 'Flat sandals');

  expect(await saveAndGetChanges(api)).toEqual({ wardrobe: 'Flat sandals' });
});

test('the form reopens with its queued edits', async () => {
  await renderForm({ 'PATCH /bookings/festive': throwNetworkError });
  fireEvent.changeText(screen.getByLabelText('Rate'), '1,50,000');
  fireEvent.press(screen.getByRole('button', { name: 'Save booking' }));
  await waitFor(() => expect(screen.queryByLabelText('Rate')).not.toBeOnTheScreen());

  act(() => router.push('/staff/bookings/festive/edit'));

  expect(await screen.findByLabelText('Rate')).toHaveDisplayValue('1,50,000');
});

test('an overlapping booking is named in a warning', async () => {
  await renderForm({
    'POST /bookings/overlap-search': { items: [buildBooking({ title: 'Cover fitting' })] },
  });

  expect(await screen.findByText('Meher Sethi: Cover fitting for Studio Neel')).toBeOnTheScreen();
});

test('a failed overlap search shows a notice', async () => {
  await renderForm({ 'POST /bookings/overlap-search': throwNetworkError });

  expect(await screen.findByText(/Couldn’t check for overlaps/)).toBeOnTheScreen();
});

test('the device’s position fills the coordinates', async () => {
  const { device } = await renderForm();
  device.location.readings = [{ lat: 18.99491234, lng: 72.8258 }];

  fireEvent.press(screen.getByRole('button', { name: 'Use this phone’s location' }));

  expect(await screen.findByDisplayValue('18.994912, 72.8258')).toBeOnTheScreen();
});

test('a denied location permission shows a notice', async () => {
  const { device } = await renderForm();
  device.location.access = 'denied';

  fireEvent.press(screen.getByRole('button', { name: 'Use this phone’s location' }));

  expect(await screen.findByText(/isn’t allowed to use this phone’s location/)).toBeOnTheScreen();
});

test('Swap exchanges coordinates that were typed with longitude first', async () => {
  const { api } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Coordinates or map link'), '72.8258, 18.9949');

  await pressButton('Swap');

  expect(await saveAndGetChanges(api)).toEqual({ lat: 18.9949, lng: 72.8258 });
});

test('a location in the Arctic is saved despite the warning', async () => {
  const { api } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('Coordinates or map link'), '69.6492, 18.9553');

  expect(screen.getByText(/This is in the Arctic/)).toBeOnTheScreen();
  expect(await saveAndGetChanges(api)).toEqual({ lat: 69.6492, lng: 18.9553 });
});

test('a location used before fills its coordinates and time zone', async () => {
  const location = {
    locationName: 'Daylight loft',
    address: 'West 26th Street',
    lat: 40.7503,
    lng: -74.0047,
    timeZone: 'America/New_York',
  };
  const { api } = await renderForm({ 'GET /booking-locations': { items: [location] } });

  fireEvent.press(screen.getByRole('button', { name: 'Used before' }));
  fireEvent.press(await screen.findByText('Daylight loft'));

  expect(await saveAndGetChanges(api)).toEqual(location);
});
