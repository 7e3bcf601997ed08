import { delimiter, join } from 'node:path';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createEmptyDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { systemClock } from '../../src/time/clock.js';
import { insertBooking } from '../factories/bookings.js';
import { insertClient } from '../factories/clients.js';
import { insertEnquiry } from '../factories/enquiries.js';
import { createJpeg, postMedia } from '../factories/media-files.js';
import { PASSWORD } from '../factories/users.js';
import { createTestDirectory } from '../support/temporary-directory.js';
import { createAgent, getVisitorEmail, postEnquiry } from './support/clients.js';
import { ADMIN_EMAIL, useDeployment } from './support/deployment.js';
import { readDocumentedScript } from './support/documentation.js';
import { POSTGRES_BINARY_DIRECTORY } from './support/postgres-cluster.js';
import { runCommand } from './support/run-command.js';

const deployment = useDeployment();

async function runDocumentedScript(marker, cwd, overrides = {}) {
  const PATH = [POSTGRES_BINARY_DIRECTORY, process.env.PATH].join(delimiter);
  const env = { ...deployment.environment, PATH, ...overrides };
  await runCommand('sh', ['-ec', await readDocumentedScript(marker)], { cwd, env });
}

test('`npm start` refuses a missing secret and names it', async () => {
  delete deployment.environment.JWT_SECRET;

  await expect(deployment.runScript('start')).rejects.toThrow(
    /Invalid configuration[^]*JWT_SECRET/,
  );
});

test('the server refuses a media directory that it cannot create', async () => {
  await expect(
    deployment.startServer({ MEDIA_DIRECTORY: join(import.meta.filename, 'media') }),
  ).rejects.toThrow('ENOTDIR');
});

test('migrating again keeps the data', async () => {
  await deployment.runScript('db:migrate');

  expect(await deployment.queryRows('select id from models')).toEqual([{ id: deployment.modelId }]);
});

test.each([
  ['/privacy', 'text/html'],
  ['/models/{id}/comp-card.pdf', 'application/pdf'],
])('%s needs no development dependency', async (path, expectedType) => {
  const server = await deployment.startServer();

  const response = await supertest(server.url).get(path.replace('{id}', deployment.modelId));

  expect([response.status, response.type]).toEqual([200, expectedType]);
});

test('a restored backup has the accounts, the photos and the unsent mail', async () => {
  const { cluster, smtpServer, modelId } = deployment;
  const server = await deployment.startServer();
  const admin = createAgent(server, await deployment.createAdmin(server));
  const { body: photo } = await postMedia(admin, modelId, await createJpeg()).expect(201);
  const { body: photoContent } = await admin.get(photo.url).expect(200);
  await smtpServer.stop();
  await postEnquiry(server, modelId, 0);
  await expect.poll(() => server.hasLogged('Job failed')).toBe(true);

  const directory = await createTestDirectory();
  await runDocumentedScript('pg_dump', directory);
  await server.kill();

  const DATABASE_URL = replaceDatabaseName(cluster.url, 'restored');
  const MEDIA_DIRECTORY = await createTestDirectory();
  await createEmptyDatabase(DATABASE_URL);
  await runDocumentedScript('pg_restore', directory, { DATABASE_URL, MEDIA_DIRECTORY });
  await smtpServer.start();
  const visitor = supertest((await deployment.startServer({ DATABASE_URL, MEDIA_DIRECTORY })).url);

  await visitor.post('/auth/login').send({ email: ADMIN_EMAIL, password: PASSWORD }).expect(200);
  expect((await visitor.get(photo.url)).body).toEqual(photoContent);
  await expect.poll(() => smtpServer.listRecipients()).toContain(getVisitorEmail(0));
});

test('the documented erasure removes a person and keeps their booking readable', async () => {
  const { database, modelId } = deployment;
  const email = 'person@example.com';
  const enquiry = await insertEnquiry({ database, clock: systemClock }, [modelId], { email });
  const client = await insertClient(deployment, { email });
  const booking = await insertBooking(deployment, { clientId: client.id, enquiryId: enquiry.id });

  await runDocumentedScript('delete from enquiries', await createTestDirectory());

  const server = await deployment.startServer();
  const admin = createAgent(server, await deployment.createAdmin(server));
  await admin.get(`/enquiries/${enquiry.id}`).expect(404);
  expect((await admin.get(`/clients/${client.id}`)).body).toMatchObject({
    contactName: '',
    email: '',
    phone: '',
  });
  expect((await admin.get(`/bookings/${booking.id}`)).body.client.company).toBe('Erased client');
});
