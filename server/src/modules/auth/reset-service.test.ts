import { beforeEach, describe, expect, test } from 'vitest';
import { PASSWORD, signInWithPassword } from '../../../test/factories/users.js';
import { countStatuses, forceRace } from '../../../test/support/concurrency.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { getMailedToken } from '../../../test/support/mailed-links.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { HOUR_MS } from '../../time/durations.js';
import { users } from '../users/table.js';
import { deleteExpiredTokensJob } from './jobs.js';
import { passwordResets } from './table.js';

const EMAIL = 'booker@example.com';
const NEW_PASSWORD = 'jasmine at dawn';

const server = useTestServer();
let staff;

beforeEach(async () => {
  staff = await signInWithPassword(server, 'staff', { email: EMAIL });
});

function requestReset(email = EMAIL) {
  return server.visitor.post('/auth/reset-request').send({ email });
}

async function requestToken() {
  await requestReset().expect(204);
  return getMailedToken(server);
}

function confirmReset(token, password = NEW_PASSWORD) {
  return server.visitor.post('/auth/reset-confirm').send({ token, password });
}

function logIn(password) {
  return server.visitor.post('/auth/login').send({ email: EMAIL, password });
}

describe('POST /auth/reset-request', () => {
  test('succeeds for an unknown email without sending mail', async () => {
    await requestReset('nobody@example.com').expect(204);

    expect(await deliverMails(server)).toEqual([]);
  });

  test.each([EMAIL, 'nobody@example.com'])('allows 5 requests an hour for %s', async (email) => {
    expect(await countStatuses(6, () => requestReset(email))).toEqual({ 204: 5, 429: 1 });
  });

  test('stores only the hash of the token', async () => {
    const token = await requestToken();

    expect(JSON.stringify(await server.database.select().from(passwordResets))).not.toContain(
      token,
    );
  });

  test('queues no token in the job payload', async () => {
    await requestReset();

    const { rows } = await server.database.$client.query(
      'select payload from graphile_worker._private_jobs',
    );
    expect(rows).toEqual([{ payload: { email: EMAIL } }]);
  });
});

describe('POST /auth/reset-confirm', () => {
  test('replaces the password', async () => {
    await confirmReset(await requestToken()).expect(200);

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(PASSWORD)).status).toBe(401);
  });

  test('ends the existing sessions', async () => {
    await confirmReset(await requestToken());

    expect((await staff.get('/me')).status).toBe(401);
  });

  test('starts a session even while sign-in is rate limited', async () => {
    await countStatuses(10, () => logIn('wrong-password'));
    await logIn(PASSWORD).expect(429);

    const { body } = await confirmReset(await requestToken());

    const response = await server.visitor.get('/me').auth(body.accessToken, { type: 'bearer' });
    expect(response.body.email).toBe(EMAIL);
  });

  test('accepts one of 50 simultaneous uses of a token', async () => {
    const token = await requestToken();

    const counts = await forceRace(server, users, () =>
      countStatuses(50, (index) => confirmReset(token, `new-password-${index}`)),
    );

    expect(counts).toEqual({ 200: 1, 410: 49 });
  });

  test('invalidates the user’s other links', async () => {
    const [firstToken, secondToken] = [await requestToken(), await requestToken()];
    await confirmReset(firstToken).expect(200);

    expect((await confirmReset(secondToken)).status).toBe(410);
  });

  test('refuses a token after one hour', async () => {
    const token = await requestToken();
    server.clock.advanceBy(HOUR_MS);

    expect((await confirmReset(token)).status).toBe(410);
  });

  test('keeps the token valid after refusing a short password', async () => {
    const token = await requestToken();

    const { body } = await confirmReset(token, 'short').expect(422);

    expect(body.errors).toEqual([{ field: 'password', message: 'Use at least 10 characters' }]);
    expect((await confirmReset(token)).status).toBe(200);
  });
});

test('the cleanup job deletes expired reset tokens', async () => {
  await requestToken();
  server.clock.advanceBy(HOUR_MS);

  await deleteExpiredTokensJob.run(server, undefined);

  expect(await server.database.$count(passwordResets)).toBe(0);
});

describe('the reset page', () => {
  function submitForm(token, password, confirmation) {
    return server.visitor
      .post('/reset-password')
      .query({ token })
      .type('form')
      .send({ password, confirmation });
  }

  test('links to the app with the token', async () => {
    const token = await requestToken();

    const { text } = await server.visitor.get('/reset-password').query({ token }).expect(200);

    expect(text).toContain(`href="chhavi://reset-password?token=${token}"`);
  });

  test('does not consume the token when a mail scanner opens it', async () => {
    const token = await requestToken();
    await server.visitor.get('/reset-password').query({ token }).expect(200);

    expect((await confirmReset(token)).status).toBe(200);
  });

  test('changes the password without the app', async () => {
    await submitForm(await requestToken(), NEW_PASSWORD, NEW_PASSWORD).expect(200);

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  test('shows the form again when the confirmation differs', async () => {
    const { text } = await submitForm(await requestToken(), NEW_PASSWORD, 'other').expect(422);

    expect(text).toContain('The two passwords don’t match');
  });

  test.each([
    ['no token', ''],
    ['an unknown token', '?token=unknown'],
    ['two tokens', '?token=a&token=b'],
    ['an oversized token', `?token=${'a'.repeat(200)}`],
  ])('explains a link with %s', async (_name, query) => {
    const { text } = await server.visitor.get(`/reset-password${query}`).expect(410);

    expect(text).toContain('This link no longer works');
  });
});
