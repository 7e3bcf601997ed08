import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertModel } from '../../../test/factories/models.js';
import { PASSWORD } from '../../../test/factories/users.js';
import { countStatuses, forceRace } from '../../../test/support/concurrency.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { getMailedToken } from '../../../test/support/mailed-links.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { DAY_MS } from '../../time/durations.js';
import { deleteExpiredInvitationsJob } from './jobs.js';
import { invitations } from './table.js';

const EMAIL = 'tara@example.com';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await server.signIn('admin');
});

function sendInvitation(values = {}) {
  return admin.post('/auth/invite').send({ email: EMAIL, role: 'staff', ...values });
}

async function createInvitation(values) {
  const { body } = await sendInvitation(values).expect(201);
  return { ...body, token: await getMailedToken(server) };
}

function acceptInvitation(token, values = {}) {
  return server.visitor.post('/auth/invite-accept').send({ token, password: PASSWORD, ...values });
}

async function advanceDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  admin = await server.signIn('admin');
}

describe('POST /auth/invite', () => {
  test.each([
    ['an email that has an account', () => ({ email: admin.user.email }), 'email'],
    ['talent without a model', () => ({ role: 'talent' }), 'modelId'],
    ['talent with an unknown model', () => ({ role: 'talent', modelId: randomUUID() }), 'modelId'],
    ['staff with a model', async () => ({ modelId: (await insertModel(server)).id }), 'modelId'],
  ])('refuses %s', async (_name, getValues, field) => {
    const { body } = await sendInvitation(await getValues()).expect(422);

    expect(body.errors).toMatchObject([{ field }]);
  });

  test('refuses a model that has an account', async () => {
    const { id: modelId } = await insertModel(server);
    await server.signIn('talent', { modelId });

    const { body } = await sendInvitation({ role: 'talent', modelId }).expect(422);

    expect(body.detail).toBe('This model already has an account');
  });

  test('accepts one of several simultaneous invitations for an email', async () => {
    const counts = await forceRace(server, invitations, () =>
      countStatuses(20, () => sendInvitation()),
    );

    expect(counts).toEqual({ 201: 1, 422: 19 });
  });

  test('accepts one of several simultaneous invitations for a model', async () => {
    const { id: modelId } = await insertModel(server);

    const counts = await forceRace(server, invitations, () =>
      countStatuses(20, (index) =>
        sendInvitation({ email: `${index}@example.com`, role: 'talent', modelId }),
      ),
    );

    expect(counts).toEqual({ 201: 1, 422: 19 });
  });

  test('stores only the hash of the token', async () => {
    const { token } = await createInvitation();

    expect(JSON.stringify(await server.database.select().from(invitations))).not.toContain(token);
  });

  test('queues no token in the job payload', async () => {
    const { body } = await sendInvitation().expect(201);

    const { rows } = await server.database.$client.query(
      'select payload from graphile_worker._private_jobs',
    );
    expect(rows).toEqual([{ payload: { invitationId: body.id } }]);
  });
});

test.each([
  ['post', '/auth/invite'],
  ['get', '/invitations'],
  ['post', '/invitations/{id}/resend'],
  ['delete', '/invitations/{id}'],
])('%s %s is forbidden to staff', async (method, path) => {
  const staff = await server.signIn('staff');

  expect((await staff[method](path.replace('{id}', randomUUID()))).status).toBe(403);
});

describe('POST /auth/invite-accept', () => {
  test('creates a talent account linked to the model', async () => {
    const { id: modelId } = await insertModel(server);
    const { token } = await createInvitation({ role: 'talent', modelId });

    await acceptInvitation(token).expect(200);

    const { body } = await server.visitor
      .post('/auth/login')
      .send({ email: EMAIL, password: PASSWORD });
    expect(body.user).toMatchObject({ email: EMAIL, role: 'talent', modelId });
  });

  test('ignores a role in the request', async () => {
    const { token } = await createInvitation();

    const { body } = await acceptInvitation(token, { role: 'admin' });

    expect(body.user.role).toBe('staff');
  });

  test('accepts one of several simultaneous uses of a token', async () => {
    const { token } = await createInvitation();

    expect(await countStatuses(20, () => acceptInvitation(token))).toEqual({ 200: 1, 410: 19 });
  });

  test('refuses a token after 7 days', async () => {
    const { token } = await createInvitation();
    await advanceDays(7);

    expect((await acceptInvitation(token)).status).toBe(410);
  });
});

test('GET /auth/invite-details returns only the email and role', async () => {
  const { token } = await createInvitation();

  const { body } = await server.visitor.get('/auth/invite-details').query({ token });

  expect(body).toEqual({ email: EMAIL, role: 'staff' });
});

describe('resending', () => {
  test('invalidates the earlier link', async () => {
    const { id, token } = await createInvitation();

    await admin.post(`/invitations/${id}/resend`).expect(200);

    expect((await acceptInvitation(token)).status).toBe(410);
  });

  test('mails a working link for an expired invitation', async () => {
    const { id } = await createInvitation();
    await advanceDays(8);

    await admin.post(`/invitations/${id}/resend`);

    expect((await acceptInvitation(await getMailedToken(server))).status).toBe(200);
  });

  test('is a 404 for an accepted invitation', async () => {
    const { id, token } = await createInvitation();
    await acceptInvitation(token);

    expect((await admin.post(`/invitations/${id}/resend`)).status).toBe(404);
  });
});

describe('revoking', () => {
  test('invalidates the link', async () => {
    const { id, token } = await createInvitation();

    await admin.delete(`/invitations/${id}`).expect(204);

    expect((await acceptInvitation(token)).status).toBe(410);
  });

  test('cancels a mail that is still queued', async () => {
    const { body } = await sendInvitation().expect(201);

    await admin.delete(`/invitations/${body.id}`).expect(204);

    expect(await deliverMails(server)).toEqual([]);
  });
});

describe('GET /invitations', () => {
  test('marks expired invitations', async () => {
    await sendInvitation({ email: 'a@example.com' });
    await advanceDays(7);
    await sendInvitation({ email: 'b@example.com' });

    const { body } = await admin.get('/invitations');

    expect(body.items.map(({ expired }) => expired)).toEqual([true, false]);
  });

  test('continues from a cursor', async () => {
    await sendInvitation({ email: 'b@example.com' });
    await sendInvitation({ email: 'a@example.com' });
    const firstPage = await admin.get('/invitations').query({ limit: 1 });

    const { body } = await admin.get('/invitations').query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ items: [{ email: 'b@example.com' }], nextCursor: null });
  });
});

describe('GET /models/{id}/account', () => {
  test('is empty for a model without an account', async () => {
    const { id } = await insertModel(server);

    expect((await admin.get(`/models/${id}/account`)).body).toEqual({
      user: null,
      invitation: null,
    });
  });

  test('returns the open invitation', async () => {
    const { id } = await insertModel(server);
    await sendInvitation({ role: 'talent', modelId: id });

    const { body } = await admin.get(`/models/${id}/account`);

    expect(body).toMatchObject({ user: null, invitation: { email: EMAIL } });
  });

  test('returns the linked user', async () => {
    const { id } = await insertModel(server);
    await server.signIn('talent', { email: EMAIL, modelId: id });

    const { body } = await admin.get(`/models/${id}/account`);

    expect(body).toMatchObject({ user: { email: EMAIL }, invitation: null });
  });
});

test('the cleanup job deletes an invitation 30 days after its expiry', async () => {
  await sendInvitation({ email: 'a@example.com' });
  await advanceDays(1);
  await sendInvitation({ email: 'b@example.com' });
  await advanceDays(36);

  await deleteExpiredInvitationsJob.run(server, undefined);

  expect((await admin.get('/invitations')).body.items).toMatchObject([{ email: 'b@example.com' }]);
});
