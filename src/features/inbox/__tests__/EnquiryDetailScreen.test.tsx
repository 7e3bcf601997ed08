import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildEnquiry } from '@test/factories/enquiries';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

async function renderDetail(values = {}) {
  const routes = { 'GET /enquiries/festive': buildEnquiry(values) };
  const app = await renderApp({
    url: '/staff/enquiries/festive',
    user: buildUser('staff'),
    routes,
  });
  await screen.findByText('Message');
  return app;
}

function closeEnquiry() {
  fireEvent.press(screen.getByRole('button', { name: 'Status' }));
  fireEvent.press(screen.getByText('Closed'));
}

test('a model’s booking on the requested dates is listed', async () => {
  await renderDetail({ otherBookings: [buildBooking({ status: 'option' })] });

  expect(screen.getByText(/^Option for Fri 12 Feb/)).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+919876543210'],
  ['Email', 'mailto:ananya@studioneel.test?subject=Your%20Chhavi%20enquiry%20K7M4Q9XD'],
])('%s opens %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a refused status change shows the server’s reason', async () => {
  const { api } = await renderDetail();
  api.on('PATCH /enquiries/festive', createProblem(409, 'Already converted.'));

  closeEnquiry();

  expect(await screen.findByText('Already converted.')).toBeOnTheScreen();
});

test('a status change made offline is marked as queued', async () => {
  const { api } = await renderDetail();
  api.isOffline = true;

  closeEnquiry();

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a converted enquiry lists its bookings and cannot be converted again', async () => {
  await renderDetail({ status: 'converted', bookings: [buildBooking()] });

  expect(screen.getByText('Festive campaign')).toBeOnTheScreen();
  expect(screen.queryByText('Convert to booking')).toBeNull();
});
