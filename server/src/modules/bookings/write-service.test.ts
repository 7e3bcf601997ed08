import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBookingInput, insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { insertModel } from '../../../test/factories/models.js';
import { forceRace } from '../../../test/support/concurrency.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { getViolatedConstraint } from '../../db/database.js';
import { BOOKING_STATUSES } from './schemas.js';
import { bookings } from './table.js';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signIn('staff');
});

async function postBooking(values) {
  return staff.post('/bookings').send(await buildBookingInput(server, values));
}

function patchBooking({ id }, changes) {
  return staff.patch(`/bookings/${id}`).send(changes);
}

describe('POST /bookings', () => {
  test('creates an option in the agency’s time zone by default', async () => {
    const { body: created } = await postBooking();

    const { body } = await staff.get(`/bookings/${created.id}`);
    expect(body).toMatchObject({
      status: 'option',
      timeZone: 'Asia/Kolkata',
      callTime: '2027-02-12T06:30:00+05:30',
      currency: 'INR',
    });
  });

  test('stores a typed rate exactly', async () => {
    const { body } = await postBooking({ rate: '1,25,000.10' });

    expect(body.rate).toBe(125_000.1);
  });

  test('lets a night shoot wrap the next day', async () => {
    const { body } = await postBooking({
      callTime: '2027-02-12T20:00',
      wrapTime: '2027-02-13T05:00',
    });

    expect(body).toMatchObject({ callDate: '2027-02-12', wrapTime: '2027-02-13T05:00:00+05:30' });
  });

  test('saves a booking that overlaps a confirmed one', async () => {
    const { modelId } = await insertBooking(server);

    const response = await postBooking({ modelId, status: 'confirmed' });

    expect(response).toMatchObject({ status: 201, body: { hasOverlap: true } });
  });

  test.each([
    ['wrapTime', '2027-02-12T06:00', 'Wrap must be after call time'],
    ['wrapTime', '2027-02-12T06:30', 'Wrap must be after call time'],
    ['wrapTime', '2027-02-14T00:00', 'Wrap by the next day, and book each further day separately'],
    ['callTime', '2027-02-31T06:30', 'Choose a valid date and time'],
    ['timeZone', 'India', 'Choose a time zone from the list'],
    ['lat', 91, 'Enter coordinates like 26.9124, 75.7873'],
    ['rate', 'two lakh', 'Enter an amount like 1,25,000'],
    ['status', 'completed', 'Choose one of the options'],
    ['modelId', '00000000-0000-4000-8000-000000000000', 'Choose a model from the roster'],
    ['clientId', '00000000-0000-4000-8000-000000000000', 'Choose a client from the list'],
  ])('refuses %s %j', async (field, value, message) => {
    const response = await postBooking({ [field]: value });

    expect(response).toMatchObject({ status: 422, body: { errors: [{ field, message }] } });
  });

  test('creates one booking from concurrent replays of one id', async () => {
    const input = await buildBookingInput(server, { id: randomUUID() });

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => staff.post('/bookings').send(input)),
    );

    expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(input.id));
    expect(await server.database.$count(bookings)).toBe(1);
  });

  test('publishes booking:changed', async () => {
    const { body } = await postBooking();

    expect(server.eventPublisher.events).toEqual([
      { name: 'booking:changed', bookingId: body.id, modelId: body.modelId },
    ]);
  });
});

describe('a shoot in New York', () => {
  const timeZone = 'America/New_York';

  test('changes offset when the clocks go forward during it', async () => {
    const { body } = await postBooking({
      timeZone,
      callTime: '2027-03-13T22:00',
      wrapTime: '2027-03-14T06:00',
    });

    expect(body).toMatchObject({
      callDate: '2027-03-13',
      callTime: '2027-03-13T22:00:00-05:00',
      timeZoneAbbreviation: 'EST',
      wrapTime: '2027-03-14T06:00:00-04:00',
      wrapTimeZoneAbbreviation: 'EDT',
    });
  });

  test('cannot start in the hour that the clocks skip', async () => {
    const { body } = await postBooking({
      timeZone,
      callTime: '2027-03-14T02:30',
      wrapTime: '2027-03-14T09:00',
    });

    expect(body.errors).toEqual([
      { field: 'callTime', message: 'The clocks go forward that night and skip this time' },
    ]);
  });

  test('keeps a wrap in the repeated hour when another field is edited', async () => {
    const booking = await insertBooking(server, {
      timeZone,
      callTime: '2027-11-06T20:00-04:00',
      wrapTime: '2027-11-07T01:30-05:00',
    });

    const { body } = await patchBooking(booking, { notes: 'Bring a coat' });

    expect(body.wrapTime).toBe('2027-11-07T01:30:00-05:00');
  });
});

describe('PATCH /bookings/{id}', () => {
  const ALLOWED_TRANSITIONS = [
    'option→confirmed',
    'option→cancelled',
    'confirmed→completed',
    'confirmed→cancelled',
  ];
  const transitions = BOOKING_STATUSES.flatMap((from) =>
    BOOKING_STATUSES.map((to) => {
      const isAllowed = from === to || ALLOWED_TRANSITIONS.includes(`${from}→${to}`);
      return { from, to, expectedStatus: isAllowed ? 200 : 409 };
    }),
  );

  test.each(transitions)(
    'returns $expectedStatus for $from to $to',
    async ({ from, to, expectedStatus }) => {
      const booking = await insertBooking(server, { status: from });

      const response = await patchBooking(booking, { status: to });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('keeps concurrent edits to different fields', async () => {
    const booking = await insertBooking(server);

    await forceRace(server, bookings, () =>
      Promise.all([
        patchBooking(booking, { wardrobe: 'Flat sandals' }),
        patchBooking(booking, { callTime: '2027-02-12T07:00' }),
      ]),
    );

    const { body } = await staff.get(`/bookings/${booking.id}`);
    expect(body).toMatchObject({ wardrobe: 'Flat sandals', callTime: '2027-02-12T07:00:00+05:30' });
  });

  test('refuses a call time after the stored wrap', async () => {
    const { body } = await patchBooking(await insertBooking(server), {
      callTime: '2027-02-12T18:00',
    });

    expect(body.errors).toEqual([{ field: 'wrapTime', message: 'Wrap must be after call time' }]);
  });

  test('keeps the wall-clock times when only the time zone changes', async () => {
    const { body } = await patchBooking(await insertBooking(server), { timeZone: 'Asia/Dubai' });

    expect(body.callTime).toBe('2027-02-12T06:30:00+04:00');
  });

  test('clears the rate', async () => {
    const { body } = await patchBooking(await insertBooking(server, { rate: 500 }), { rate: null });

    expect(body.rate).toBeNull();
  });

  test('publishes nothing when no value changes', async () => {
    const booking = await insertBooking(server);

    await patchBooking(booking, { title: booking.title, callTime: '2027-02-12T06:30' }).expect(200);

    expect(server.eventPublisher.events).toEqual([]);
  });

  test('publishes a reassignment to the previous and the new model', async () => {
    const booking = await insertBooking(server);
    const newModel = await insertModel(server);

    await patchBooking(booking, { modelId: newModel.id });

    const modelIds = server.eventPublisher.events.map((event) => event.modelId);
    expect(modelIds).toEqual([booking.modelId, newModel.id]);
  });

  test('refuses a reassignment after check-in', async () => {
    const booking = await insertBooking(server);
    await insertCheckIn(server, booking);

    const response = await patchBooking(booking, { modelId: (await insertModel(server)).id });

    expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'modelId' }] } });
  });

  test.each(['modelId', 'clientId'])('refuses an unknown %s', async (field) => {
    const response = await patchBooking(await insertBooking(server), { [field]: randomUUID() });

    expect(response).toMatchObject({ status: 422, body: { errors: [{ field }] } });
  });

  test('returns 404 for an unknown booking', async () => {
    expect((await patchBooking({ id: randomUUID() }, {})).status).toBe(404);
  });

  test('refuses talent, even for their own booking', async () => {
    const { id, modelId } = await insertBooking(server);
    const talent = await server.signIn('talent', { modelId });

    const response = await talent.patch(`/bookings/${id}`).send({ status: 'cancelled' });

    expect(response.status).toBe(403);
  });
});

test('the database refuses a wrap before call', async () => {
  const error = await insertBooking(server, { wrapTime: '2027-02-12T06:00+05:30' }).catch(
    (cause) => cause,
  );

  expect(getViolatedConstraint(error)).toBe('bookings_wrap_after_call');
});
