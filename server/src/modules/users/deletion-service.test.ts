import { describe, expect, test } from 'vitest';
import { insertAudition } from '../../../test/factories/auditions.js';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { PASSWORD, signInWithPassword } from '../../../test/factories/users.js';
import { countStatuses, forceRace } from '../../../test/support/concurrency.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { auditions } from '../auditions/table.js';
import { checkIns } from '../checkins/table.js';
import { media } from '../media/table.js';
import { models } from '../models/table.js';
import { users } from './table.js';

const server = useTestServer();

async function signInTalent(modelValues) {
  const model = await insertModel(server, modelValues);
  return signInWithPassword(server, 'talent', { modelId: model.id });
}

function deleteAccount(agent, password = PASSWORD) {
  return agent.delete('/me').send({ password });
}

/** Sends a request that is authenticated while the deletion is uncommitted, and returns its status. */
async function sendDuringDeletion(talent, sendRequest) {
  const [, response] = await forceRace(server, users, (waitForBlockedCount) =>
    Promise.all([deleteAccount(talent).expect(204), waitForBlockedCount(1).then(sendRequest)]),
  );
  return response.status;
}

async function insertStoredMedia(modelId, status) {
  const row = await insertMedia(server, modelId, { status });
  await server.mediaStorage.writeFile(row.storagePath, Buffer.from('photo'));
  return row;
}

describe('DELETE /me', () => {
  test('makes sign-in fail', async () => {
    const talent = await signInTalent();

    await deleteAccount(talent).expect(204);

    const response = await server.visitor
      .post('/auth/login')
      .send({ email: talent.user.email, password: PASSWORD });
    expect(response.status).toBe(401);
  });

  test('ends the session', async () => {
    const talent = await signInTalent();

    await deleteAccount(talent);

    expect((await talent.get('/me')).status).toBe(401);
  });

  test('refuses a wrong password as a field error', async () => {
    const talent = await signInTalent();

    const { body } = await deleteAccount(talent, 'wrong-password').expect(422);

    expect(body.errors).toMatchObject([{ field: 'password' }]);
    expect((await talent.get('/me')).status).toBe(200);
  });

  test('limits password guesses', async () => {
    const talent = await signInTalent();

    const counts = await countStatuses(11, () => deleteAccount(talent, 'wrong-password'));

    expect(counts).toEqual({ 422: 10, 429: 1 });
  });

  test('unpublishes the model', async () => {
    const talent = await signInTalent();

    await deleteAccount(talent);

    expect((await server.visitor.get(`/models/${talent.user.modelId}`)).status).toBe(404);
  });

  test('erases the bio, Instagram and optional measurements', async () => {
    const personalValues = {
      bio: 'Dancer',
      instagram: 'meher',
      bustCm: 84,
      waistCm: 61,
      hipsCm: 89,
      shoeEu: 39,
    };

    await deleteAccount(await signInTalent(personalValues));

    expect(await server.database.select().from(models)).toMatchObject([
      {
        displayName: 'Meher Sethi',
        bio: '',
        instagram: null,
        bustCm: null,
        waistCm: null,
        hipsCm: null,
        shoeEu: null,
      },
    ]);
  });

  test('deletes pending and rejected media with their files and keeps approved media', async () => {
    const talent = await signInTalent();
    await insertStoredMedia(talent.user.modelId, 'pending');
    await insertStoredMedia(talent.user.modelId, 'rejected');
    const approved = await insertStoredMedia(talent.user.modelId, 'approved');

    await deleteAccount(talent);
    await server.runJobs();

    expect(await server.database.select().from(media)).toMatchObject([{ id: approved.id }]);
    expect([...server.mediaStorage.files.keys()]).toEqual([approved.storagePath]);
  });

  test('erases check-in coordinates', async () => {
    const talent = await signInTalent();
    await insertCheckIn(server, await insertBooking(server, { modelId: talent.user.modelId }));

    await deleteAccount(talent);

    expect(await server.database.select().from(checkIns)).toMatchObject([
      { lat: null, lng: null, accuracyM: null, flag: 'ok' },
    ]);
  });

  test('is not undone by a concurrent profile edit', async () => {
    const talent = await signInTalent();

    const status = await sendDuringDeletion(talent, () =>
      talent.patch(`/models/${talent.user.modelId}`).send({ bio: 'Actor' }),
    );

    expect(status).toBe(401);
    expect(await server.database.select().from(models)).toMatchObject([{ bio: '' }]);
  });

  test('leaves no position from a concurrent check-in', async () => {
    const talent = await signInTalent();
    const { id, lat, lng } = await insertBooking(server, {
      modelId: talent.user.modelId,
      callTime: server.clock.now(),
    });

    const status = await sendDuringDeletion(talent, () =>
      talent.post('/checkins').send({ bookingId: id, lat, lng }),
    );

    expect(status).toBe(401);
    expect(await server.database.$count(checkIns)).toBe(0);
  });

  test('leaves another model unchanged', async () => {
    const otherModel = await insertModel(server, { bio: 'Actor' });
    await insertMedia(server, otherModel.id, { status: 'pending' });

    await deleteAccount(await signInTalent()).expect(204);

    expect((await server.visitor.get(`/models/${otherModel.id}`)).body.bio).toBe('Actor');
    expect(await server.database.$count(media)).toBe(1);
  });

  test('keeps the work of a staff member', async () => {
    const staff = await signInWithPassword(server, 'staff');
    await insertMedia(server, (await insertModel(server)).id, { uploadedBy: staff.user.id });
    await insertAudition(server, { createdBy: staff.user.id });

    await deleteAccount(staff).expect(204);

    expect(await server.database.$count(media)).toBe(1);
    expect(await server.database.$count(auditions)).toBe(1);
  });

  test('refuses the last admin', async () => {
    const admin = await signInWithPassword(server, 'admin');

    await deleteAccount(admin).expect(409);

    expect((await admin.get('/me')).status).toBe(200);
  });
});

describe('DELETE /users/{id}', () => {
  test('ends the user’s access at once', async () => {
    const [admin, staff] = [await server.signIn('admin'), await server.signIn('staff')];

    await admin.delete(`/users/${staff.user.id}`).expect(204);

    expect((await staff.get('/me')).status).toBe(401);
  });

  test('succeeds when repeated', async () => {
    const [admin, staff] = [await server.signIn('admin'), await server.signIn('staff')];

    expect(await countStatuses(2, () => admin.delete(`/users/${staff.user.id}`))).toEqual({
      204: 2,
    });
  });

  test('leaves a linked model published', async () => {
    const [admin, talent] = [await server.signIn('admin'), await signInTalent()];

    await admin.delete(`/users/${talent.user.id}`).expect(204);

    expect((await server.visitor.get(`/models/${talent.user.modelId}`)).status).toBe(200);
  });

  test('is forbidden to staff', async () => {
    const [staff, talent] = [await server.signIn('staff'), await signInTalent()];

    expect((await staff.delete(`/users/${talent.user.id}`)).status).toBe(403);
  });

  test('refuses the last admin', async () => {
    const admin = await server.signIn('admin');

    expect((await admin.delete(`/users/${admin.user.id}`)).status).toBe(409);
  });

  test('leaves one admin when two remove each other', async () => {
    const admins = [await server.signIn('admin'), await server.signIn('admin')];

    await forceRace(server, users, () =>
      countStatuses(2, (index) => admins[index].delete(`/users/${admins[1 - index].user.id}`)),
    );

    expect(await server.database.$count(users)).toBe(1);
  });
});

describe('the deletion page', () => {
  function submitForm(values) {
    return server.visitor
      .post('/delete-account')
      .type('form')
      .send({ password: PASSWORD, confirmed: 'yes', ...values });
  }

  test('says what stays and whom to contact', async () => {
    const { text } = await server.visitor.get('/delete-account').expect(200);

    expect(text).toContain('What stays with the agency');
    expect(text).toContain(`mailto:${server.config.agencyEmail}`);
  });

  test('deletes the account', async () => {
    const talent = await signInTalent();

    await submitForm({ email: talent.user.email }).expect(200);

    expect(await server.database.$count(users)).toBe(0);
  });

  test.each([
    ['a wrong password', { password: 'wrong-password' }, 'That email and password don’t match.'],
    ['a missing confirmation', { confirmed: '' }, 'Tick the box to confirm'],
  ])('explains %s and keeps the typed email', async (_name, values, expectedMessage) => {
    const { email } = (await signInTalent()).user;

    const { text } = await submitForm({ email, ...values }).expect(422);

    expect(text).toContain(expectedMessage);
    expect(text).toContain(`value="${email}"`);
  });

  test('escapes the typed email', async () => {
    const { text } = await submitForm({ email: '"><b>' });

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});
