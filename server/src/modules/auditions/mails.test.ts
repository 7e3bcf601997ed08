import { beforeEach, expect, test } from 'vitest';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

let staff;
let audition;

beforeEach(async () => {
  const model = await insertModel(server);
  await server.signIn('talent', { modelId: model.id });
  staff = await server.signIn('staff');
  ({ body: audition } = await staff
    .post('/auditions')
    .send({
      title: 'Denim casting',
      startsAt: '2027-02-12T14:30',
      place: 'R&D Studio, Bandra',
      modelIds: [model.id],
    })
    .expect(201));
});

async function getMailText(subject) {
  await server.runJobs();
  return server.mailer.sentMails.find((mail) => mail.subject === subject).text;
}

test('the mail for a new audition links its place to a map', async () => {
  expect(await getMailText('New audition: Denim casting')).toContain(
    'Open in Maps: https://www.google.com/maps/search/?api=1&query=R%26D%20Studio%2C%20Bandra',
  );
});

test('the mail for a cancelled audition has no map link', async () => {
  await staff.delete(`/auditions/${audition.id}`).expect(204);

  expect(await getMailText('Audition cancelled: Denim casting')).not.toContain('Open in Maps');
});

test('an audition’s mail names the agency’s address for questions', async () => {
  expect(await getMailText('New audition: Denim casting')).toContain(
    `Questions? Write to ${server.config.agencyEmail}.`,
  );
});
