import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { SHOOT_DETAILS } from '../../../test/factories/bookings.js';
import { buildClientInput, insertClient } from '../../../test/factories/clients.js';
import { insertEnquiry } from '../../../test/factories/enquiries.js';
import { insertModel } from '../../../test/factories/models.js';
import { countStatuses, forceRace } from '../../../test/support/concurrency.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { bookings } from '../bookings/table.js';
import { clients } from '../clients/table.js';
import { enquiries } from '../enquiries/table.js';

const server = useTestServer();
let staff;
let modelIds;
let enquiry;

beforeEach(async () => {
  staff = await server.signIn('staff');
  const meher = await insertModel(server);
  const tara = await insertModel(server, { displayName: 'Tara Pillai' });
  modelIds = [meher.id, tara.id];
  enquiry = await insertEnquiry(server, modelIds);
});

function buildDay(date, callTime = '06:30', wrapTime = '17:00') {
  return { callTime: `${date}T${callTime}`, wrapTime: `${date}T${wrapTime}` };
}

function convertEnquiry(values = {}, enquiryId = enquiry.id) {
  return staff.post(`/enquiries/${enquiryId}/convert`).send({
    ...SHOOT_DETAILS,
    modelIds,
    days: [buildDay('2027-02-12'), buildDay('2027-02-13')],
    client: buildClientInput(),
    ...values,
  });
}

async function getEnquiryStatus() {
  const { body } = await staff.get(`/enquiries/${enquiry.id}`);
  return body.status;
}

test('creates a confirmed booking for each model on each day', async () => {
  await convertEnquiry().expect(201);

  const { body } = await staff.get('/bookings').query({ enquiryId: enquiry.id });
  const descriptions = body.items.map(
    (item) => `${item.callDate} ${item.model.displayName} ${item.status}`,
  );
  expect(descriptions.sort()).toEqual([
    '2027-02-12 Meher Sethi confirmed',
    '2027-02-12 Tara Pillai confirmed',
    '2027-02-13 Meher Sethi confirmed',
    '2027-02-13 Tara Pillai confirmed',
  ]);
});

test('marks the enquiry converted', async () => {
  await convertEnquiry();

  expect(await getEnquiryStatus()).toBe('converted');
});

test('creates options on request', async () => {
  const { body } = await convertEnquiry({ status: 'option' });

  expect(body.items.map((item) => item.status)).toEqual(Array(4).fill('option'));
});

test('books for an existing client', async () => {
  const client = await insertClient(server, { company: 'Loom Denim' });

  const { body } = await convertEnquiry({ client: undefined, clientId: client.id });

  expect(body.items[0].client).toEqual({ id: client.id, company: 'Loom Denim' });
});

test('books a repeated model once a day', async () => {
  const { body } = await convertEnquiry({ modelIds: [modelIds[0], modelIds[0]] });

  expect(body.items).toHaveLength(2);
});

test('keeps the local call time on both sides of a clock change in New York', async () => {
  const { body } = await convertEnquiry({
    modelIds: [modelIds[0]],
    timeZone: 'America/New_York',
    days: [buildDay('2027-03-13'), buildDay('2027-03-14')],
  });

  expect(body.items.map((item) => item.callTime)).toEqual([
    '2027-03-13T06:30:00-05:00',
    '2027-03-14T06:30:00-04:00',
  ]);
});

test('publishes booking:changed for each booking', async () => {
  const { body } = await convertEnquiry();

  const publishedIds = server.eventPublisher.events.map((event) => event.bookingId);
  expect(publishedIds.sort()).toEqual(body.items.map((item) => item.id).sort());
});

test('mails each booking to a model who has an account', async () => {
  await server.signIn('talent', { modelId: modelIds[0], email: 'meher@example.com' });

  await convertEnquiry();

  expect((await deliverMails(server)).map((mail) => mail.to)).toEqual(
    Array(2).fill('meher@example.com'),
  );
});

test('converts once under 50 concurrent requests', async () => {
  const statusCounts = await forceRace(server, enquiries, () =>
    countStatuses(50, () => convertEnquiry()),
  );

  expect(statusCounts).toEqual({ 201: 1, 409: 49 });
  expect(await server.database.$count(bookings)).toBe(4);
  expect(await server.database.$count(clients)).toBe(1);
});

test('changes nothing when one model is unknown', async () => {
  await convertEnquiry({ modelIds: [...modelIds, randomUUID()] }).expect(422);

  expect(await getEnquiryStatus()).toBe('new');
  expect(await server.database.$count(clients)).toBe(0);
});

test.each([
  ['no model', { modelIds: [] }, 'modelIds'],
  ['no day', { days: [] }, 'days'],
  ['a repeated day', { days: [buildDay('2027-02-12'), buildDay('2027-02-12')] }, 'days'],
  ['a wrap before call', { days: [buildDay('2027-02-12', '09:00', '08:00')] }, 'days.0.wrapTime'],
  ['no client', { client: undefined }, 'clientId'],
  ['an unknown client', { client: undefined, clientId: randomUUID() }, 'clientId'],
  ['an invalid new client', { client: buildClientInput({ email: 'ananya@' }) }, 'client.email'],
])('refuses %s', async (_description, values, field) => {
  expect(await convertEnquiry(values)).toMatchObject({
    status: 422,
    body: { errors: [{ field }] },
  });
});

test('returns 404 for an unknown enquiry', async () => {
  expect((await convertEnquiry({}, randomUUID())).status).toBe(404);
});
