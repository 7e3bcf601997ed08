import { describe, expect, test } from 'vitest';
import { PASSWORD, signInWithPassword } from '../../../test/factories/users.js';
import { countStatuses } from '../../../test/support/concurrency.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import { users } from '../users/table.js';
import { deleteExpiredTokensJob } from './jobs.js';
import { hashPassword } from './passwords.js';
import { startUserSession } from './sessions.js';
import { sessions } from './table.js';

const EMAIL = 'booker@example.com';

const server = useTestServer();

function logIn(email, password) {
  return server.visitor.post('/auth/login').send({ email, password });
}

function refreshSession({ refreshToken }) {
  return server.visitor.post('/auth/refresh').send({ refreshToken });
}

describe('POST /auth/login', () => {
  test('returns an access token for the user', async () => {
    await signInWithPassword(server, 'staff', { email: EMAIL });

    const { body } = await logIn(EMAIL, PASSWORD).expect(200);

    const response = await server.visitor.get('/me').auth(body.accessToken, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: EMAIL, role: 'staff' });
  });

  test('accepts an email with capitals and surrounding spaces', async () => {
    await signInWithPassword(server, 'staff', { email: EMAIL });

    expect((await logIn(' Booker@Example.com ', PASSWORD)).status).toBe(200);
  });

  test('answers a wrong password and an unknown email identically', async () => {
    await signInWithPassword(server, 'staff', { email: EMAIL });

    const wrongPassword = await logIn(EMAIL, 'wrong-password').expect(401);
    const unknownEmail = await logIn('nobody@example.com', PASSWORD).expect(401);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('refuses the correct password after 10 failures', async () => {
    await signInWithPassword(server, 'staff', { email: EMAIL });
    await countStatuses(10, () => logIn(EMAIL, 'wrong-password'));

    const response = await logIn(EMAIL, PASSWORD);

    expect(response.status).toBe(429);
    expect(response.body.detail).toMatch(/^Too many wrong passwords\. Try again in \d+ minutes\.$/);
  });

  test('does not count successful sign-ins against the limit', async () => {
    await signInWithPassword(server, 'staff', { email: EMAIL });
    for (let index = 0; index < 10; index += 1) await logIn(EMAIL, PASSWORD);

    expect((await logIn(EMAIL, PASSWORD)).status).toBe(200);
  });

  test('limits simultaneous guesses for an unknown email too', async () => {
    expect(await countStatuses(20, () => logIn(EMAIL, PASSWORD))).toEqual({ 401: 10, 429: 10 });
  });

  test('limits failures from one IP address across emails', async () => {
    const counts = await countStatuses(101, (index) => logIn(`${index}@example.com`, PASSWORD));

    expect(counts).toEqual({ 401: 100, 429: 1 });
  });

  test('stores only the hash of the refresh token', async () => {
    const { refreshToken } = await server.signIn('staff');

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(
      refreshToken,
    );
  });

  test('starts no session if the password changed during verification', async () => {
    const { user } = await signInWithPassword(server, 'staff');
    await server.database.update(users).set({ passwordHash: 'changed' });

    await expect(startUserSession(server, user)).rejects.toMatchObject({ status: 401 });
  });
});

test('passwords are hashed with Argon2id', async () => {
  expect(await hashPassword(PASSWORD)).toMatch(/^\$argon2id\$/);
});

describe('sessions', () => {
  test('an access token expires after 15 minutes', async () => {
    const staff = await server.signIn('staff');
    server.clock.advanceBy(15 * MINUTE_MS);

    expect((await staff.get('/me')).status).toBe(401);
  });

  test('a refresh returns a working access token', async () => {
    const staff = await server.signIn('staff');
    server.clock.advanceBy(DAY_MS);

    const { body } = await refreshSession(staff);

    const response = await server.visitor.get('/me').auth(body.accessToken, { type: 'bearer' });
    expect(response.body.id).toBe(staff.user.id);
  });

  test('a refresh token does not rotate', async () => {
    const staff = await server.signIn('staff');

    expect(await countStatuses(5, () => refreshSession(staff))).toEqual({ 200: 5 });
  });

  test('each refresh extends the session', async () => {
    const staff = await server.signIn('staff');
    server.clock.advanceBy(59 * DAY_MS);
    await refreshSession(staff);
    server.clock.advanceBy(59 * DAY_MS);

    expect((await refreshSession(staff)).status).toBe(200);
  });

  test('a session expires after 60 idle days', async () => {
    const staff = await server.signIn('staff');
    server.clock.advanceBy(60 * DAY_MS);

    expect((await refreshSession(staff)).status).toBe(401);
  });

  test('the cleanup job deletes only expired sessions', async () => {
    await server.signIn('staff');
    server.clock.advanceBy(60 * DAY_MS);
    const activeStaff = await server.signIn('staff');

    await deleteExpiredTokensJob.run(server, undefined);

    expect(await server.database.select().from(sessions)).toMatchObject([
      { userId: activeStaff.user.id },
    ]);
  });
});

describe('POST /auth/logout', () => {
  test('invalidates both tokens at once', async () => {
    const staff = await server.signIn('staff');

    await server.visitor
      .post('/auth/logout')
      .send({ refreshToken: staff.refreshToken })
      .expect(204);

    expect((await staff.get('/me')).status).toBe(401);
    expect((await refreshSession(staff)).status).toBe(401);
  });

  test('keeps the user’s other sessions', async () => {
    const staff = await signInWithPassword(server, 'staff', { email: EMAIL });
    const { body: otherSession } = await logIn(EMAIL, PASSWORD);

    await server.visitor
      .post('/auth/logout')
      .send({ refreshToken: otherSession.refreshToken })
      .expect(204);

    expect((await staff.get('/me')).status).toBe(200);
  });
});
