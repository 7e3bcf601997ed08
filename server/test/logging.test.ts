import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { buildEnquiryInput } from './factories/enquiries.js';
import { insertModel } from './factories/models.js';
import { PASSWORD, signInWithPassword } from './factories/users.js';
import { createLogRecorder } from './support/log-recorder.js';
import { useTestServer } from './support/test-server.js';

const EMAIL = 'ira@example.com';

const server = useTestServer({ createOverrides: createLogRecorder });

async function readLog(expectedLineCount) {
  await expect
    .poll(() => server.logLines.length, { timeout: 30_000 })
    .toBeGreaterThanOrEqual(expectedLineCount);
  return JSON.stringify(server.logLines);
}

test('every line of a failed request carries the id from its response', async () => {
  vi.spyOn(server.database, 'execute').mockRejectedValueOnce(new Error('Unexpected'));

  const { headers } = await server.visitor.get('/health').expect(500);

  await readLog(2);
  const requestId = headers['x-request-id'];
  expect(server.logLines.map(({ req }) => req.id)).toEqual([requestId, requestId]);
});

test('requests are logged without credentials, tokens, personal data or addresses', async () => {
  const staff = await signInWithPassword(server, 'staff', { email: EMAIL });
  const enquiry = buildEnquiryInput([(await insertModel(server)).id]);

  await server.visitor.post('/auth/login').send({ email: EMAIL, password: PASSWORD }).expect(200);
  await server.visitor
    .post('/auth/login')
    .type('json')
    .send(`{"password": ${PASSWORD}}`)
    .expect(400);
  await server.visitor.post('/auth/refresh').send({ refreshToken: staff.refreshToken }).expect(200);
  await server.visitor.get('/auth/reset-details').query({ token: 'mailed-token' });
  await server.visitor.post('/enquiries').set('X-Device-Id', 'phone-1').send(enquiry).expect(201);
  await staff.get('/enquiries').query({ search: 'Ananya' }).expect(200);

  const log = await readLog(6);
  const privateValues = [
    EMAIL,
    PASSWORD,
    staff.accessToken,
    staff.refreshToken,
    'mailed-token',
    'phone-1',
    'Ananya',
    enquiry.email,
    enquiry.phone,
    '127.0.0.1',
  ];
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});

test.each([
  ['an invalid value', sql`select ${EMAIL}::uuid`, '22P02'],
  ['a violated constraint', sql`insert into users (email) values (${EMAIL})`, '23502'],
])('a query that fails on %s is logged without its values', async (_name, query, expectedCode) => {
  const error = await server.database.execute(query).catch((queryError) => queryError);

  server.logger.error({ error });

  expect(server.logLines).toMatchObject([{ error: { code: expectedCode } }]);
  expect(await readLog(1)).not.toContain(EMAIL);
});
