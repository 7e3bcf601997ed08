import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { startClockAt } from '@test/fakes/clock';
import { createFakeDevice } from '@test/fakes/device';
import { getLatestSocket } from '@test/fakes/socket';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const user = buildUser('talent');
const booking = buildBooking();
const DEFAULT_TRIGGER_TIME = '2027-02-12T04:30:00+05:30';

function createDevice(notificationValues) {
  const device = createFakeDevice();
  Object.assign(device.notifications, notificationValues);
  return device;
}

function renderTalentApp(options = {}) {
  const routes = { 'GET /bookings': createPage([booking]) };
  return renderApp({ url: '/talent', user, routes, ...options });
}

function expectTriggerTimes(device, expectedTimes) {
  return waitFor(() => {
    const reminders = [...device.notifications.scheduled.values()];
    expect(reminders.map(({ triggerAt }) => triggerAt)).toEqual(expectedTimes.map(Date.parse));
  });
}

async function renderWithReminder(options = {}) {
  const app = await renderTalentApp(options);
  await expectTriggerTimes(app.device, [DEFAULT_TRIGGER_TIME]);
  return app;
}

function createDeviceWithReminder() {
  const reminder = { id: booking.id, triggerAt: Date.parse(DEFAULT_TRIGGER_TIME) };
  return createDevice({ scheduled: new Map([[booking.id, reminder]]) });
}

beforeEach(() => startClockAt('2027-02-10T10:00:00+05:30'));

describe('scheduling', () => {
  test('the first confirmed booking prompts for permission and is then scheduled', async () => {
    const { device } = await renderTalentApp({ device: createDevice({ permission: 'askable' }) });

    await expectTriggerTimes(device, [DEFAULT_TRIGGER_TIME]);
  });

  test('there is no prompt while nothing needs a reminder', async () => {
    const { device } = await renderTalentApp({
      device: createDevice({ permission: 'askable' }),
      routes: { 'GET /bookings': createPage([]) },
    });

    await screen.findByText('No confirmed calls ahead');
    expect(device.notifications.permission).toBe('askable');
  });

  test('a moved call moves its reminder', async () => {
    const { api, device } = await renderWithReminder();
    api.on('GET /bookings', createPage([{ ...booking, callTime: '2027-02-12T09:00:00+05:30' }]));

    act(() => void getLatestSocket().emit('booking:changed'));

    await expectTriggerTimes(device, ['2027-02-12T07:00:00+05:30']);
  });

  test('a cancelled booking loses its reminder', async () => {
    const { api, device } = await renderWithReminder();
    api.on('GET /bookings', createPage([{ ...booking, status: 'cancelled' }]));

    act(() => void getLatestSocket().emit('booking:changed'));

    await expectTriggerTimes(device, []);
  });

  test('permission granted in system settings takes effect on return to the foreground', async () => {
    const { device } = await renderTalentApp({ device: createDevice({ permission: 'blocked' }) });
    await screen.findByText(/reminders can’t reach you/);
    device.notifications.permission = 'granted';

    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    await expectTriggerTimes(device, [DEFAULT_TRIGGER_TIME]);
  });

  test('reminders stay when the schedule cannot be loaded', async () => {
    const { device } = await renderTalentApp({ device: createDeviceWithReminder(), routes: {} });

    await screen.findByText('You’re offline');
    await expectTriggerTimes(device, [DEFAULT_TRIGGER_TIME]);
  });

  test('a lead time chosen on another phone is followed', async () => {
    const { device } = await renderTalentApp({
      routes: {
        'GET /bookings': createPage([booking]),
        'GET /me': { ...user, reminderLeadMin: 30 },
      },
    });

    await expectTriggerTimes(device, ['2027-02-12T06:00:00+05:30']);
  });
});

describe('the end of a session', () => {
  test('signing out cancels the reminders', async () => {
    const { services, device } = await renderWithReminder();

    await act(() => services.session.signOut());

    await expectTriggerTimes(device, []);
  });

  test('an expired session cancels the reminders', async () => {
    const { api, device } = await renderWithReminder();
    api.on('GET /bookings', createProblem(401, 'Expired'));
    api.on('POST /auth/refresh', createProblem(401, 'Expired'));

    act(() => void getLatestSocket().emit('booking:changed'));

    await expectTriggerTimes(device, []);
  });

  test('a launch without a session cancels reminders that were left over', async () => {
    const { device } = await renderApp({ device: createDeviceWithReminder() });

    await expectTriggerTimes(device, []);
  });
});

describe('tapping', () => {
  test('a tap opens the booking', async () => {
    const { device } = await renderWithReminder();

    act(() => device.notifications.emitTap(booking.id));

    expect(await screen.findByRole('heading', { name: 'Festive campaign' })).toBeOnTheScreen();
  });

  test('the tap that launched the app opens the booking', async () => {
    const device = createFakeDevice();
    device.notifications.emitTap(booking.id);

    await renderTalentApp({ url: '/', device });

    expect(await screen.findByRole('heading', { name: 'Festive campaign' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  async function selectLeadTime(label) {
    const app = await renderWithReminder({ url: '/account/settings' });
    app.api.on('PATCH /me', ({ body }) => ({ ...user, ...body }));
    fireEvent.press(screen.getByRole('radio', { name: label }));
    return app;
  }

  test('a new lead time is sent to the server', async () => {
    const { api } = await selectLeadTime('1 hour');

    await waitFor(() =>
      expect(api.getRequests('PATCH /me')[0].body).toEqual({ reminderLeadMin: 60 }),
    );
  });

  test('a new lead time moves the reminder', async () => {
    const { device } = await selectLeadTime('1 hour');

    await expectTriggerTimes(device, ['2027-02-12T05:30:00+05:30']);
  });

  test('switching reminders off while offline cancels them at once', async () => {
    const { api, device } = await renderWithReminder({ url: '/account/settings' });
    api.isOffline = true;

    fireEvent.press(screen.getByRole('switch', { name: 'Call-time reminders' }));

    await expectTriggerTimes(device, []);
  });

  test('a blocked permission links to the system settings', async () => {
    const device = createDevice({ permission: 'blocked' });
    await renderTalentApp({ url: '/account/settings', device });

    await pressButton('Turn on');

    expect(device.notifications.openSettings).toHaveBeenCalledTimes(1);
  });
});
