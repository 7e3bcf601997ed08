import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildCheckIn, getPositionNorthOf } from '@test/factories/check-ins';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { advanceClockBy, startClockAt } from '@test/fakes/clock';
import { createFakeDevice } from '@test/fakes/device';
import { renderApp } from '@test/render-app';

const booking = buildBooking();
const nearPosition = getPositionNorthOf(booking, 100);

function renderBooking(locationValues = { readings: [nearPosition] }) {
  const device = createFakeDevice();
  Object.assign(device.location, locationValues);
  return renderApp({
    url: `/talent/bookings/${booking.id}`,
    user: buildUser('talent'),
    device,
    routes: {
      'GET /bookings': createPage([booking]),
      'POST /checkins': buildCheckIn({ bookingId: booking.id }),
    },
  });
}

async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openCheckIn(locationValues?) {
  const app = await renderBooking(locationValues);
  await pressEnabledButton('Check in');
  return app;
}

function waitForSentBody(api) {
  return waitFor(() => api.getRequests('POST /checkins')[0].body);
}

beforeEach(() => startClockAt('2027-02-12T06:00:00+05:30'));

test('the button enables itself when the window opens', async () => {
  startClockAt('2027-02-12T05:29:00+05:30');
  await renderBooking();
  expect(await screen.findByRole('button', { name: 'Check in' })).toBeDisabled();

  await advanceClockBy(60_000);

  expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
});

test.each([
  [300, 'You’re on location'],
  [301, 'Far from the set'],
])('%i m from the site reads "%s"', async (distanceM, expectedText) => {
  await openCheckIn({ readings: [getPositionNorthOf(booking, distanceM)] });

  expect(await screen.findByText(`${distanceM} m away`)).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('confirming sends the reading, and no distance or flag', async () => {
  const { api } = await openCheckIn({ readings: [{ ...nearPosition, mocked: true }] });

  await pressEnabledButton('Confirm check-in');

  expect(await waitForSentBody(api)).toEqual({
    id: expect.any(String),
    bookingId: booking.id,
    at: expect.any(String),
    ...nearPosition,
    accuracyM: 10,
    mocked: true,
  });
});

test.each([
  ['denied', 'No location access'],
  ['services_off', 'Location is off'],
  ['granted', 'We couldn’t find you'],
])('with access %s and no reading, "%s" leads to no location', async (access, expectedTitle) => {
  const { api } = await openCheckIn({ access });
  await screen.findByText(expectedTitle);

  await pressEnabledButton('Check in with no location');

  expect(await waitForSentBody(api)).not.toHaveProperty('lat');
});

test('trying again takes a new reading', async () => {
  await openCheckIn({ readings: [getPositionNorthOf(booking, 2000), nearPosition] });

  await pressEnabledButton('Try again');

  expect(await screen.findByText('100 m away')).toBeOnTheScreen();
});

test('a saved check-in disables the button, even if the refetch after it fails', async () => {
  const { api } = await openCheckIn();
  api.on('GET /bookings', createProblem(503, 'Unavailable'));

  await pressEnabledButton('Confirm check-in');

  expect(await screen.findByText('Checked in at 6:12 am')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checked in' })).toBeDisabled();
});

test('a refusal is shown with the reading kept', async () => {
  const { api } = await openCheckIn();
  api.on('POST /checkins', createProblem(409, 'This booking was cancelled.'));

  await pressEnabledButton('Confirm check-in');

  expect(await screen.findByText('This booking was cancelled.')).toBeOnTheScreen();
  expect(screen.getByText('100 m away')).toBeOnTheScreen();
});

describe('offline', () => {
  async function queueCheckIn() {
    const app = await openCheckIn();
    app.api.isOffline = true;
    await pressEnabledButton('Confirm check-in');
    await screen.findByText(/^Waiting to send\./);
    return app;
  }

  async function restoreConnection({ api, services }) {
    api.isOffline = false;
    await act(() => services.offlineQueue.flush());
  }

  test('a queued check-in disables the button', async () => {
    await queueCheckIn();

    expect(screen.getByRole('button', { name: 'Checked in' })).toBeDisabled();
  });

  test('a queued check-in is sent later with its original time', async () => {
    const app = await queueCheckIn();
    jest.setSystemTime(new Date('2027-02-13T09:00:00+05:30'));

    await restoreConnection(app);

    expect((await waitForSentBody(app.api)).at).toMatch(/^2027-02-12T00:3/);
  });

  test('a queued check-in that the server refuses shows why and can be repeated', async () => {
    const app = await queueCheckIn();
    app.api.on('POST /checkins', createProblem(422, 'Your phone’s clock is ahead.'));

    await restoreConnection(app);

    expect(await screen.findByText(/wasn’t saved. Your phone’s clock is ahead/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });
});
