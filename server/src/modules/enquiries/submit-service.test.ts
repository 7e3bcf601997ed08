import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildEnquiryInput } from '../../../test/factories/enquiries.js';
import { insertModel } from '../../../test/factories/models.js';
import { countStatuses, forceRace } from '../../../test/support/concurrency.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { MINUTE_MS } from '../../time/durations.js';
import { enquiries } from './table.js';

const IP_LIMIT = 60;

const server = useTestServer({
  environment: { ENQUIRIES_PER_IP_PER_HOUR: String(IP_LIMIT), TRUSTED_PROXY_COUNT: '1' },
});
let model;

beforeEach(async () => {
  model = await insertModel(server);
});

function postEnquiry(values = {}, { deviceId = 'device-one', key = randomUUID() } = {}) {
  return server.visitor
    .post('/enquiries')
    .set({ 'X-Device-Id': deviceId, 'Idempotency-Key': key })
    .send(buildEnquiryInput([model.id], values));
}

function postConcurrently(requestCount, createOrigin = () => ({})) {
  return Promise.all(Array.from({ length: requestCount }, () => postEnquiry({}, createOrigin())));
}

function countEnquiries() {
  return server.database.$count(enquiries);
}

describe('POST /enquiries', () => {
  test('stores a new enquiry that staff can read', async () => {
    const { body } = await postEnquiry({ budgetNote: '₹2 lakh' }).expect(201);

    const staff = await server.signIn('staff');
    const stored = await staff.get(`/enquiries/${body.id}`);
    expect(stored.body).toMatchObject({
      ...buildEnquiryInput([model.id]),
      budgetNote: '₹2 lakh',
      refCode: body.refCode,
      status: 'new',
    });
  });

  test('returns a reference of 8 characters without look-alikes', async () => {
    const { body } = await postEnquiry();

    expect(body.refCode).toMatch(/^[^0O1IL2Z5S6G8BUVa-z\W]{8}$/);
  });

  test.each([
    ['98765 43210', '+919876543210'],
    ['098765-43210', '+919876543210'],
    ['+91 98765 43210', '+919876543210'],
    ['022 2345 6789', '+912223456789'],
    ['+44 7911 123456', '+447911123456'],
  ])('stores the phone %s as %s', async (phone, expectedPhone) => {
    expect((await postEnquiry({ phone })).body.phone).toBe(expectedPhone);
  });

  test('trims and lower-cases the email', async () => {
    expect((await postEnquiry({ email: ' Ananya@Neel.TEST ' })).body.email).toBe(
      'ananya@neel.test',
    );
  });

  test('stores blank optional fields as null', async () => {
    const { body } = await postEnquiry({ company: ' ', budgetNote: '' });

    expect(body).toMatchObject({ company: null, budgetNote: null });
  });

  test('lists a repeated model once', async () => {
    const { body } = await postEnquiry({ modelIds: [model.id, model.id] });

    expect(body.modelIds).toEqual([model.id]);
  });

  test('accepts a one-day shoot', async () => {
    await postEnquiry({ dateFrom: '2027-02-12', dateTo: '2027-02-12' }).expect(201);
  });

  test('accepts dates that passed while the enquiry was queued', async () => {
    await postEnquiry({ dateFrom: '2027-01-10', dateTo: '2027-01-11' }).expect(201);
  });

  test('accepts an unpublished model without naming them', async () => {
    const { id } = await insertModel(server, { displayName: 'Ira Menon', published: false });

    const response = await postEnquiry({ modelIds: [id] }).expect(201);

    expect(response.text).not.toContain('Ira');
  });

  test.each([
    ['a blank', 'name', ' '],
    ['NUL in the', 'name', 'A\0B'],
    ['a malformed', 'email', 'casting@studio'],
    ['a short', 'phone', '12345'],
    ['a date before dateFrom as', 'dateTo', '2027-02-11'],
    ['31 February as', 'dateTo', '2027-02-31'],
    ['an empty', 'city', ''],
    ['an unknown', 'usage', 'runway'],
    ['9 characters as the', 'message', 'Too short'],
    ['2,001 characters as the', 'message', 'x'.repeat(2001)],
    ['empty', 'modelIds', []],
    ['unknown', 'modelIds', [randomUUID()]],
  ])('refuses %s %s', async (_description, field, value) => {
    const { body } = await postEnquiry({ [field]: value }).expect(422);

    expect(body.errors.map((error) => error.field)).toEqual([field]);
  });

  test.each([
    [1, 'We couldn’t find this model on our roster.'],
    [2, 'We couldn’t find one of these models on our roster.'],
  ])('words the refusal of %i unknown models', async (modelCount, expectedMessage) => {
    const modelIds = Array.from({ length: modelCount }, () => randomUUID());

    const { body } = await postEnquiry({ modelIds }).expect(422);

    expect(body.errors).toEqual([{ field: 'modelIds', message: expectedMessage }]);
  });

  test('refuses a request without a device id', async () => {
    await server.visitor
      .post('/enquiries')
      .send(buildEnquiryInput([model.id]))
      .expect(422);
  });

  test('publishes enquiry:new', async () => {
    const { body } = await postEnquiry();

    expect(server.eventPublisher.events).toEqual([{ name: 'enquiry:new', enquiryId: body.id }]);
  });
});

describe('idempotency', () => {
  const key = randomUUID();

  test('a replay returns the first record', async () => {
    const first = await postEnquiry({}, { key });

    const replay = await postEnquiry({ city: 'Goa' }, { key }).expect(201);

    expect(replay.body).toEqual(first.body);
  });

  test('50 concurrent requests with one key all return one enquiry', async () => {
    const responses = await forceRace(server, enquiries, () =>
      postConcurrently(50, () => ({ key })),
    );

    const storedEnquiries = await server.database.select().from(enquiries);
    const refCodes = new Set(responses.map(({ body }) => body.refCode));
    expect([...refCodes]).toEqual(storedEnquiries.map(({ refCode }) => refCode));
  });

  test('50 concurrent requests with one key notify once', async () => {
    await forceRace(server, enquiries, () => postConcurrently(50, () => ({ key })));

    expect(await deliverMails(server)).toHaveLength(1);
    expect(server.eventPublisher.events).toHaveLength(1);
  });

  test('another device cannot read an enquiry by replaying its key', async () => {
    await postEnquiry({ name: 'Ananya Iyer' }, { key });

    const { body } = await postEnquiry({ name: 'Dev Kapoor' }, { key, deviceId: 'device-two' });

    expect(body.name).toBe('Dev Kapoor');
  });
});

describe('the limit per device', () => {
  test('accepts 5 of 50 concurrent enquiries', async () => {
    const counts = await forceRace(server, enquiries, () => countStatuses(50, () => postEnquiry()));

    expect(counts).toEqual({ 201: 5, 429: 45 });
    expect(await countEnquiries()).toBe(5);
  });

  test('reports the time until the oldest enquiry leaves the window', async () => {
    await postEnquiry();
    server.clock.advanceBy(20 * MINUTE_MS);
    await postConcurrently(4);

    const { body, headers } = await postEnquiry().expect(429);

    expect(body.detail).toBe('You can send 5 enquiries an hour. Try again in 40 minutes.');
    expect(headers['retry-after']).toBe('2400');
  });

  test('accepts an enquiry after the hour, despite refusals during it', async () => {
    await postConcurrently(5);
    server.clock.advanceBy(59 * MINUTE_MS);
    await postConcurrently(5);
    server.clock.advanceBy(MINUTE_MS);

    await postEnquiry().expect(201);
  });

  test('does not count replays', async () => {
    const key = randomUUID();
    await postConcurrently(6, () => ({ key }));

    await postEnquiry().expect(201);
  });

  test('answers a replay at the limit', async () => {
    const key = randomUUID();
    await postEnquiry({}, { key });
    await postConcurrently(4);

    await postEnquiry({}, { key }).expect(201);
  });

  test('does not affect another device', async () => {
    await postConcurrently(5);

    await postEnquiry({}, { deviceId: 'device-two' }).expect(201);
  });
});

describe('the limit per IP address', () => {
  const createDeviceOrigin = () => ({ deviceId: randomUUID() });

  test('is enforced under concurrent requests from many devices', async () => {
    const counts = await countStatuses(IP_LIMIT + 10, () => postEnquiry({}, createDeviceOrigin()));

    expect(counts).toEqual({ 201: IP_LIMIT, 429: 10 });
  });

  test('does not count replays', async () => {
    const key = randomUUID();
    await postConcurrently(IP_LIMIT, () => ({ key }));

    await postEnquiry().expect(201);
  });

  test('does not count refusals by the device limit', async () => {
    await postConcurrently(IP_LIMIT);

    await postEnquiry({}, createDeviceOrigin()).expect(201);
  });

  test('does not affect another address', async () => {
    await postConcurrently(IP_LIMIT, createDeviceOrigin);

    await postEnquiry().set('X-Forwarded-For', '203.0.113.7').expect(201);
  });
});
