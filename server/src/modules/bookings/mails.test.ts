import { beforeEach, describe, expect, test } from 'vitest';
import { buildBookingInput, insertBooking } from '../../../test/factories/bookings.js';
import { insertModel } from '../../../test/factories/models.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();
let staff;
let modelId;

beforeEach(async () => {
  staff = await server.signIn('staff');
  modelId = (await insertModel(server)).id;
  await server.signIn('talent', { modelId, email: 'meher@example.com' });
});

async function patchAndDeliverMails({ id }, changes) {
  await staff.patch(`/bookings/${id}`).send(changes).expect(200);
  return deliverMails(server);
}

function getCalendarProperty(mail, name) {
  return mail.icalEvent.content.match(new RegExp(`^${name}:(.*?)\r?$`, 'm'))[1];
}

test('mails the model a new confirmed booking, with its local call time', async () => {
  await staff
    .post('/bookings')
    .send(await buildBookingInput(server, { modelId, status: 'confirmed' }));

  expect(await deliverMails(server)).toMatchObject([
    {
      to: 'meher@example.com',
      subject: 'Confirmed: Studio Neel, Fri 12 Feb',
      text: expect.stringContaining('Call: Fri 12 Feb, 6:30 am IST'),
    },
  ]);
});

test('does not mail a new option', async () => {
  await staff
    .post('/bookings')
    .send(await buildBookingInput(server, { modelId }))
    .expect(201);

  expect(await deliverMails(server)).toEqual([]);
});

test.each([
  ['option', { status: 'confirmed' }, 'Confirmed: Studio Neel, Fri 12 Feb'],
  ['option', { status: 'cancelled' }, 'Option released: Studio Neel, Fri 12 Feb'],
  ['confirmed', { callTime: '2027-02-12T05:30' }, 'Changed: Studio Neel, Fri 12 Feb'],
  ['confirmed', { address: 'MI Road, Jaipur' }, 'Changed: Studio Neel, Fri 12 Feb'],
  ['confirmed', { status: 'cancelled' }, 'Cancelled: Studio Neel, Fri 12 Feb'],
])('%s with %j mails "%s"', async (status, changes, subject) => {
  const booking = await insertBooking(server, { modelId, status });

  expect(await patchAndDeliverMails(booking, changes)).toMatchObject([{ subject }]);
});

test.each([
  ['confirmed', { rate: 500 }],
  ['confirmed', { status: 'completed' }],
  ['option', { callTime: '2027-02-12T05:30' }],
  ['cancelled', { notes: 'Rained off' }],
])('%s with %j mails nothing', async (status, changes) => {
  const booking = await insertBooking(server, { modelId, status });

  expect(await patchAndDeliverMails(booking, changes)).toEqual([]);
});

test('mails once when a change is replayed', async () => {
  const booking = await insertBooking(server, { modelId, status: 'option' });

  await patchAndDeliverMails(booking, { status: 'confirmed' });

  expect(await patchAndDeliverMails(booking, { status: 'confirmed' })).toHaveLength(1);
});

test('does not mail about a booking that has wrapped', async () => {
  const booking = await insertBooking(server, { modelId, callTime: '2027-01-20T09:00+05:30' });

  expect(await patchAndDeliverMails(booking, { status: 'cancelled' })).toEqual([]);
});

test('cancels for the previous model and confirms for the new one', async () => {
  const booking = await insertBooking(server, { modelId });
  const newModel = await insertModel(server);
  await server.signIn('talent', { modelId: newModel.id, email: 'tara@example.com' });

  const mails = await patchAndDeliverMails(booking, { modelId: newModel.id });

  expect(mails.map((mail) => `${mail.to} ${mail.icalEvent.method}`).sort()).toEqual([
    'meher@example.com CANCEL',
    'tara@example.com REQUEST',
  ]);
});

test('never mentions the rate', async () => {
  const booking = await insertBooking(server, { modelId, status: 'option', rate: 987_654 });

  const [mail] = await patchAndDeliverMails(booking, { status: 'confirmed' });

  expect(mail.text + mail.icalEvent.content).not.toMatch(/9,?87,?654/);
});

describe('the calendar attachment', () => {
  test('updates one event as the booking is confirmed, moved and cancelled', async () => {
    const booking = await insertBooking(server, { modelId, status: 'option' });

    await patchAndDeliverMails(booking, { status: 'confirmed' });
    await patchAndDeliverMails(booking, { callTime: '2027-02-12T05:30' });
    const mails = await patchAndDeliverMails(booking, { status: 'cancelled' });

    const events = mails.map((mail) =>
      ['UID', 'SEQUENCE', 'METHOD', 'DTSTART'].map((name) => getCalendarProperty(mail, name)),
    );
    expect(events).toEqual([
      [booking.id, '1', 'REQUEST', '20270212T010000Z'],
      [booking.id, '2', 'REQUEST', '20270212T000000Z'],
      [booking.id, '3', 'CANCEL', '20270212T000000Z'],
    ]);
  });

  test('spans the elapsed time of a New York shoot across a clock change', async () => {
    const booking = await insertBooking(server, { modelId });

    const [mail] = await patchAndDeliverMails(booking, {
      timeZone: 'America/New_York',
      callTime: '2027-03-13T22:00',
      wrapTime: '2027-03-14T06:00',
    });

    expect(getCalendarProperty(mail, 'DTSTART')).toBe('20270314T030000Z');
    expect(getCalendarProperty(mail, 'DTEND')).toBe('20270314T100000Z');
  });
});
