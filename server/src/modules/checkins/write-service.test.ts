import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { forceRace } from '../../../test/support/concurrency.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { bookings } from '../bookings/table.js';
import { checkIns } from './table.js';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195.08;
const SITE = { lat: 26.9855, lng: 75.8513 };
const CALL_TIME = '2027-02-12T06:30:00+05:30';
const WRAP_TIME = '2027-02-12T17:00:00+05:30';

const server = useTestServer();

function getPositionAt(distanceM) {
  return {
    lat: SITE.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    lng: SITE.lng,
    accuracyM: 12,
  };
}

/** Creates a confirmed booking and signs its model in, at call time unless `now` is given. */
async function setUpShoot({
  callTime = CALL_TIME,
  wrapTime = WRAP_TIME,
  now = callTime,
  ...values
} = {}) {
  server.clock.setTime(now);
  const booking = await insertBooking(server, {
    ...SITE,
    callTime: new Date(callTime),
    wrapTime: new Date(wrapTime),
    timeZone: 'Asia/Kolkata',
    status: 'confirmed',
    ...values,
  });
  const talent = await server.signIn('talent', { modelId: booking.modelId });
  const postCheckIn = (body = getPositionAt(100)) =>
    talent.post('/checkins').send({ bookingId: booking.id, ...body });
  return { booking, talent, postCheckIn };
}

describe('POST /checkins: position', () => {
  test('saves a check-in 100 m from the site as ok and accepted', async () => {
    const { talent, postCheckIn } = await setUpShoot();

    const { body: created } = await postCheckIn(getPositionAt(100)).expect(201);

    const { body } = await talent.get(`/checkins/${created.id}`).expect(200);
    expect(body).toMatchObject({ distanceM: 100, flag: 'ok', reviewStatus: 'accepted' });
  });

  test.each([
    [300, 'ok', 'accepted'],
    [301, 'far', 'pending'],
  ])('at %i m the flag is %s and the review status %s', async (distanceM, flag, reviewStatus) => {
    const { postCheckIn } = await setUpShoot();

    const { body } = await postCheckIn(getPositionAt(distanceM)).expect(201);

    expect(body).toMatchObject({ distanceM, flag, reviewStatus });
  });

  test('flags a check-in without a position as no_location, for review', async () => {
    const { postCheckIn } = await setUpShoot();

    const { body } = await postCheckIn({}).expect(201);

    expect(body).toMatchObject({ flag: 'no_location', distanceM: null, reviewStatus: 'pending' });
  });

  test('ignores the distance, flag and review status that the client claims', async () => {
    const { postCheckIn } = await setUpShoot();
    const claims = { distanceM: 5, flag: 'ok', reviewStatus: 'accepted' };

    const { body } = await postCheckIn({ ...getPositionAt(2000), ...claims }).expect(201);

    expect(body).toMatchObject({ distanceM: 2000, flag: 'far', reviewStatus: 'pending' });
  });

  test('sends a mocked position on the site to review', async () => {
    const { postCheckIn } = await setUpShoot();

    const { body } = await postCheckIn({ ...getPositionAt(0), mocked: true }).expect(201);

    expect(body).toMatchObject({ flag: 'ok', reviewStatus: 'pending', reviewReasons: ['mocked'] });
  });

  test.each([
    ['a latitude without a longitude', { lat: 26.9 }],
    ['a latitude beyond the pole', { lat: 91, lng: 75 }],
    ['a negative accuracy', { ...SITE, accuracyM: -1 }],
    ['a time on 31 February', { at: '2027-02-31T01:00:00Z' }],
    ['a time in year 0', { at: '0000-01-01T00:00:00Z' }],
  ])('refuses %s', async (_description, body) => {
    const { postCheckIn } = await setUpShoot();

    expect((await postCheckIn(body)).status).toBe(422);
  });
});

describe('POST /checkins: window', () => {
  test.each([
    ['2027-02-12T05:29:59.999+05:30', 422],
    ['2027-02-12T05:30:00.000+05:30', 201],
    ['2027-02-12T17:00:00.000+05:30', 201],
    ['2027-02-12T17:00:00.001+05:30', 422],
  ])('for a 6:30 to 17:00 shoot, a check-in at %s gets %i', async (now, expectedStatus) => {
    const { postCheckIn } = await setUpShoot({ now });

    expect((await postCheckIn()).status).toBe(expectedStatus);
  });

  test('opens before midnight for a call just after it', async () => {
    const { postCheckIn } = await setUpShoot({
      callTime: '2027-02-12T00:15:00+05:30',
      now: '2027-02-11T23:15:00+05:30',
    });

    const { body } = await postCheckIn().expect(201);

    expect(body.localTime).toBe('2027-02-11T23:15:00+05:30');
  });

  test.each([
    ['2027-03-14T01:29:59-05:00', 422],
    ['2027-03-14T01:30:00-05:00', 201],
  ])('for a 3:30 call after New York’s clocks skip an hour, %s gets %i', async (now, status) => {
    const { postCheckIn } = await setUpShoot({
      timeZone: 'America/New_York',
      callTime: '2027-03-14T03:30:00-04:00',
      wrapTime: '2027-03-14T12:00:00-04:00',
      now,
    });

    expect((await postCheckIn()).status).toBe(status);
  });

  test.each(['option', 'completed', 'cancelled'])(
    'refuses a booking that is %s',
    async (status) => {
      const { postCheckIn } = await setUpShoot({ status });

      const { body } = await postCheckIn().expect(409);

      expect(body.detail).toContain(status);
    },
  );
});

describe('POST /checkins: queued offline', () => {
  test('keeps the original time of a check-in that arrives after wrap', async () => {
    const { postCheckIn } = await setUpShoot({ now: '2027-02-13T04:00:00.000Z' });

    const { body } = await postCheckIn({ ...SITE, at: '2027-02-12T01:00:00.000Z' }).expect(201);

    expect(body).toMatchObject({
      at: '2027-02-12T01:00:00.000Z',
      receivedAt: '2027-02-13T04:00:00.000Z',
    });
  });

  test.each([
    ['2027-02-12T06:45:00.000+05:30', 'accepted', []],
    ['2027-02-12T06:45:00.001+05:30', 'pending', ['delayed']],
  ])('a 6:30 check-in received at %s is %s', async (now, reviewStatus, reviewReasons) => {
    const { postCheckIn } = await setUpShoot({ now });

    const { body } = await postCheckIn({ ...SITE, at: CALL_TIME }).expect(201);

    expect(body).toMatchObject({ reviewStatus, reviewReasons });
  });

  test('refuses an original time before the window, though it arrives inside it', async () => {
    const { postCheckIn } = await setUpShoot();

    const { body } = await postCheckIn({ at: '2027-02-12T05:00:00+05:30' }).expect(422);

    expect(body.detail).toBe('Check-in opens 60 minutes before call time.');
  });

  test('refuses a time in the future', async () => {
    const { postCheckIn } = await setUpShoot();

    const { body } = await postCheckIn({ at: '2027-02-12T06:30:31+05:30' }).expect(422);

    expect(body.detail).toContain('clock is ahead');
  });

  test('tolerates a phone clock that is 30 seconds ahead', async () => {
    const { postCheckIn } = await setUpShoot();

    expect((await postCheckIn({ at: '2027-02-12T06:30:30+05:30' })).status).toBe(201);
  });
});

describe('POST /checkins: one for each booking', () => {
  test('refuses a second check-in', async () => {
    const { postCheckIn } = await setUpShoot();
    await postCheckIn().expect(201);

    const { body } = await postCheckIn().expect(409);

    expect(body.detail).toBe('You’ve already checked in for this booking.');
  });

  test('returns the first record for a replay, even after the booking completed', async () => {
    const { booking, postCheckIn } = await setUpShoot();
    const id = randomUUID();
    const { body: first } = await postCheckIn({ id, ...getPositionAt(100) }).expect(201);
    await server.database
      .update(bookings)
      .set({ status: 'completed' })
      .where(eq(bookings.id, booking.id));

    const { body: replay } = await postCheckIn({ id, ...getPositionAt(100) }).expect(201);

    expect(replay).toEqual(first);
  });

  test('saves exactly one of 50 concurrent check-ins', async () => {
    const { postCheckIn } = await setUpShoot();

    const responses = await forceRace(server, checkIns, () =>
      Promise.all(Array.from({ length: 50 }, () => postCheckIn())),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
    expect(await server.database.$count(checkIns)).toBe(1);
  });

  test('acknowledges all of 50 concurrent replays of one check-in', async () => {
    const { postCheckIn } = await setUpShoot();
    const id = randomUUID();

    const responses = await forceRace(server, checkIns, () =>
      Promise.all(Array.from({ length: 50 }, () => postCheckIn({ id }))),
    );

    expect(responses.map(({ body }) => body.id)).toEqual(Array(50).fill(id));
  });

  test('publishes booking:changed once for a check-in and its replay', async () => {
    const { booking, postCheckIn } = await setUpShoot();
    const id = randomUUID();

    await postCheckIn({ id }).expect(201);
    await postCheckIn({ id }).expect(201);

    expect(server.eventPublisher.events).toEqual([
      { name: 'booking:changed', bookingId: booking.id, modelId: booking.modelId },
    ]);
  });

  test('refuses an id that belongs to another booking’s check-in', async () => {
    const { postCheckIn } = await setUpShoot();
    const otherCheckIn = await insertCheckIn(server, await insertBooking(server));

    expect((await postCheckIn({ id: otherCheckIn.id })).status).toBe(409);
  });
});

describe('POST /checkins: access', () => {
  test('returns 404 for another model’s booking', async () => {
    const { postCheckIn } = await setUpShoot();
    const otherBooking = await insertBooking(server);

    expect((await postCheckIn({ bookingId: otherBooking.id })).status).toBe(404);
  });

  test('returns 404 for an unknown booking', async () => {
    const { postCheckIn } = await setUpShoot();

    expect((await postCheckIn({ bookingId: randomUUID() })).status).toBe(404);
  });
});
