import { join } from 'node:path';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createEmptyDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { createJpeg, postMedia } from '../factories/media-files.js';
import { PASSWORD } from '../factories/users.js';
import { createTestDirectory } from '../support/temporary-directory.js';
import { createAgent, getVisitorEmail, postEnquiry } from './support/clients.js';
import { ADMIN_EMAIL, useDeployment } from './support/deployment.js';
import { getPostgresBinary } from './support/postgres-cluster.js';
import { runCommand } from './support/run-command.js';

const deployment = useDeployment();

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
  const { cluster, smtpServer, environment, modelId } = deployment;
  const server = await deployment.startServer();
  const admin = createAgent(server, await deployment.createAdmin(server));
  const { body: photo } = await postMedia(admin, modelId, await createJpeg()).expect(201);
  const { body: photoContent } = await admin.get(photo.url).expect(200);
  await smtpServer.stop();
  await postEnquiry(server, modelId, 0);
  await expect.poll(() => server.hasLogged('Job failed')).toBe(true);

  const directory = await createTestDirectory();
  const dumpPath = join(directory, 'database.dump');
  const archivePath = join(directory, 'media.tar');
  await runCommand(getPostgresBinary('pg_dump'), [
    '--format=custom',
    '--file',
    dumpPath,
    cluster.url,
  ]);
  await runCommand('tar', ['-cf', archivePath, '-C', environment.MEDIA_DIRECTORY, '.']);
  await server.kill();

  const DATABASE_URL = replaceDatabaseName(cluster.url, 'restored');
  const MEDIA_DIRECTORY = await createTestDirectory();
  await createEmptyDatabase(DATABASE_URL);
  await runCommand(getPostgresBinary('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    DATABASE_URL,
    dumpPath,
  ]);
  await runCommand('tar', ['-xf', archivePath, '-C', MEDIA_DIRECTORY]);
  await smtpServer.start();
  const visitor = supertest((await deployment.startServer({ DATABASE_URL, MEDIA_DIRECTORY })).url);

  await visitor.post('/auth/login').send({ email: ADMIN_EMAIL, password: PASSWORD }).expect(200);
  expect((await visitor.get(photo.url)).body).toEqual(photoContent);
  await expect.poll(() => smtpServer.listRecipients()).toContain(getVisitorEmail(0));
});
