import { beforeEach, describe, expect, test } from 'vitest';
import { insertBooking } from '../../../test/factories/bookings.js';
import { insertCheckIn } from '../../../test/factories/check-ins.js';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import { PASSWORD, signInWithPassword } from '../../../test/factories/users.js';
import { getMailedToken } from '../../../test/support/mailed-links.js';
import { useTestServer } from '../../../test/support/test-server.js';

const FULL_DETAILS = { division: 'women', city: 'Mumbai', cover: { width: 1536 } };

const server = useTestServer();
let model, talent, admin;

beforeEach(async () => {
  model = await insertModel(server);
  await insertMedia(server, model.id);
  await insertCheckIn(server, await insertBooking(server, { modelId: model.id }));
  talent = await signInWithPassword(server, 'talent', { modelId: model.id });
  admin = await server.signIn('admin');
});

async function getEmbeddedModel(listPath) {
  return (await admin.get(listPath)).body.items[0].model;
}

describe('after the talent deletes their account', () => {
  beforeEach(async () => {
    await talent.delete('/me').send({ password: PASSWORD }).expect(204);
  });

  test.each(['/bookings', '/checkins'])('%s gives the name only', async (listPath) => {
    expect(await getEmbeddedModel(listPath)).toEqual({
      id: model.id,
      displayName: 'Meher Sethi',
      division: null,
      city: null,
      cover: null,
    });
  });

  test('the staff roster keeps the record and its portfolio', async () => {
    const { body } = await admin.get('/models');

    expect(body.items).toMatchObject([{ ...FULL_DETAILS, heightCm: 177, published: false }]);
  });

  test('accepting a new invitation restores the details', async () => {
    await admin
      .post('/auth/invite')
      .send({ email: 'meher@example.com', role: 'talent', modelId: model.id });

    await server.visitor
      .post('/auth/invite-accept')
      .send({ token: await getMailedToken(server), password: PASSWORD });

    expect(await getEmbeddedModel('/bookings')).toMatchObject(FULL_DETAILS);
  });
});

test('removal by an admin leaves the details in booking history', async () => {
  await admin.delete(`/users/${talent.user.id}`).expect(204);

  expect(await getEmbeddedModel('/bookings')).toMatchObject(FULL_DETAILS);
});
