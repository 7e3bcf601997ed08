import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

function renderDashboard(onSetBookings = []) {
  const dashboard = {
    today: '2027-02-12',
    newEnquiryCount: 4,
    todayBookingCount: 6,
    pendingCheckInCount: 1,
    pendingMediaCount: 9,
    onSetBookings,
  };
  return renderApp({
    url: '/staff',
    user: buildUser('staff'),
    routes: { 'GET /dashboard': dashboard },
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['New enquiries: 4', '/staff/enquiries?status=new'],
  ['Bookings today: 6', '/staff/bookings?date=2027-02-12'],
  ['Check-in to review: 1', '/staff/check-ins'],
  ['Media to approve: 9', '/staff/media-approvals'],
])('"%s" opens %s', async (name, expectedPath) => {
  await renderDashboard();
  const navigate = jest.spyOn(router, 'navigate').mockReturnValue();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(expectedPath);
});

test('a model on set is listed with the call time, client and check-in', async () => {
  await renderDashboard([buildBooking({ checkIn: { reviewStatus: 'accepted' } })]);

  expect(await screen.findByRole('button', { name: /Meher Sethi/ })).toHaveTextContent(
    /6:30 am.*Studio Neel.*Checked in/,
  );
});

test('an empty roster offers the first steps', async () => {
  await renderApp({
    url: '/staff',
    user: buildUser('admin'),
    routes: {
      'GET /dashboard': { today: '2027-02-12', todayBookingCount: 0, onSetBookings: [] },
      'GET /models': createPage([]),
    },
  });

  expect(await screen.findByRole('button', { name: /Add your first model/ })).toBeOnTheScreen();
});

test('a day with nobody on set shows the empty state', async () => {
  await renderDashboard();

  expect(await screen.findByText('Nobody is on set today')).toBeOnTheScreen();
});
