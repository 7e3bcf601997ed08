import { beforeEach, expect, test } from 'vitest';
import { buildEnquiryInput } from '../../../test/factories/enquiries.js';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { enquiries } from './table.js';

const server = useTestServer();
let model;

beforeEach(async () => {
  model = await insertModel(server);
});

async function submitEnquiryAndGetMail(values, recipient = 'ananya@studioneel.test') {
  const { body } = await server.visitor
    .post('/enquiries')
    .set('X-Device-Id', 'device-one')
    .send(buildEnquiryInput([model.id], values))
    .expect(201);
  await server.runJobs();
  return { ...server.mailer.sentMails.find(({ to }) => to === recipient), refCode: body.refCode };
}

test('the receipt has the reference, models and dates', async () => {
  const { text, refCode } = await submitEnquiryAndGetMail();

  expect(text).toContain(
    `Reference: ${refCode}\nModels: Meher Sethi\nDates: Fri 12 Feb 2027 to Sun 14 Feb 2027`,
  );
});

test('the receipt has none of the text that the sender typed', async () => {
  const spam = 'Win a prize today';
  const values = { name: spam, company: spam, city: spam, budgetNote: spam, message: spam };

  const { subject, text, html } = await submitEnquiryAndGetMail(values);

  expect([subject, text, html].join()).not.toContain(spam);
  expect(subject).toContain('We have your enquiry');
});

test('the receipt counts an unpublished model without naming them', async () => {
  const { id } = await insertModel(server, { displayName: 'Ira Menon', published: false });

  const { text } = await submitEnquiryAndGetMail({ modelIds: [model.id, id] });

  expect(text).toContain('Models: Meher Sethi and 1 model no longer on our roster\n');
});

test('staff and admins are mailed, and talent are not', async () => {
  await server.signIn('staff', { email: 'booker@example.com' });
  await server.signIn('admin', { email: 'admin@example.com' });
  await server.signIn('talent', { email: 'meher@example.com', modelId: model.id });

  await submitEnquiryAndGetMail();

  expect(server.mailer.sentMails.map(({ to }) => to).sort()).toEqual([
    'admin@example.com',
    'ananya@studioneel.test',
    'booker@example.com',
  ]);
});

test('the staff mail shows the message as text', async () => {
  const { user } = await server.signIn('staff');

  const { html } = await submitEnquiryAndGetMail({ message: '<b>Bridal</b> shoot' }, user.email);

  expect(html).toContain('&lt;b&gt;Bridal&lt;/b&gt; shoot');
});

test('a mail failure keeps the enquiry', async () => {
  server.mailer.send = () => Promise.reject(new Error('SMTP connection refused'));

  await submitEnquiryAndGetMail();

  expect(await server.database.$count(enquiries)).toBe(1);
});
