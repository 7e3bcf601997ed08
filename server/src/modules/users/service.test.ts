import { describe, expect, test } from 'vitest';
import { insertModel } from '../../../test/factories/models.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

describe('PATCH /me', () => {
  test('saves the reminder settings', async () => {
    const talent = await server.signIn('talent');

    await talent.patch('/me').send({ reminderLeadMin: 60, remindersOn: false }).expect(200);

    expect((await talent.get('/me')).body).toMatchObject({
      reminderLeadMin: 60,
      remindersOn: false,
    });
  });

  test('refuses a lead time outside the options', async () => {
    const talent = await server.signIn('talent');

    expect((await talent.patch('/me').send({ reminderLeadMin: 45 })).status).toBe(422);
  });

  test('ignores a role in the request', async () => {
    const talent = await server.signIn('talent');

    expect((await talent.patch('/me').send({ role: 'admin' })).body.role).toBe('talent');
  });
});

describe('GET /users', () => {
  async function createTeam() {
    const model = await insertModel(server, { displayName: 'Zoë Dias' });
    await server.signIn('talent', { email: 'model@example.com', modelId: model.id });
    await server.signIn('staff', { email: 'booker@example.com' });
    return server.signIn('admin', { email: 'admin@example.com' });
  }

  test.each([
    ['filters by role', { roles: ['staff', 'admin'] }, ['admin@example.com', 'booker@example.com']],
    ['searches by email', { search: 'BOOKER' }, ['booker@example.com']],
    ['searches by the linked model’s name', { search: 'zoe' }, ['model@example.com']],
  ])('%s', async (_name, query, expectedEmails) => {
    const admin = await createTeam();

    const { body } = await admin.get('/users').query(query);

    expect(body.items.map(({ email }) => email)).toEqual(expectedEmails);
  });

  test('continues from a cursor', async () => {
    const admin = await createTeam();
    const firstPage = await admin.get('/users').query({ limit: 2 });

    const { body } = await admin.get('/users').query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({
      items: [{ model: { displayName: 'Zoë Dias' } }],
      nextCursor: null,
    });
  });

  test('is forbidden to staff', async () => {
    const staff = await server.signIn('staff');

    expect((await staff.get('/users')).status).toBe(403);
  });
});
