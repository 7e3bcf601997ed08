import { beforeEach, describe, expect, test } from 'vitest';
import { insertAssignment, insertAudition } from '../../../test/factories/auditions.js';
import { insertModel } from '../../../test/factories/models.js';
import { TEST_START_TIME, useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();

async function listTitles(agent, query) {
  const titles = [];
  let cursor;
  do {
    const { body } = await agent
      .get('/auditions')
      .query({ ...query, cursor, limit: 1 })
      .expect(200);
    titles.push(...body.items.map((audition) => audition.title));
    cursor = body.nextCursor;
  } while (cursor);
  return titles;
}

describe('GET /auditions as staff', () => {
  let staff;

  beforeEach(async () => {
    staff = await server.signIn('staff');
    await insertAudition(server, { title: 'March', startsAt: new Date('2027-03-01') });
    await insertAudition(server, { title: 'January', startsAt: new Date('2027-01-01') });
    await insertAudition(server, { title: 'April', startsAt: new Date('2027-04-01') });
    await insertAudition(server, { title: 'Now', startsAt: new Date(TEST_START_TIME) });
  });

  test('pages upcoming auditions soonest first', async () => {
    expect(await listTitles(staff, { period: 'upcoming' })).toEqual(['March', 'April']);
  });

  test('pages past auditions latest first', async () => {
    expect(await listTitles(staff, { period: 'past' })).toEqual(['Now', 'January']);
  });
});

describe('reading auditions as talent', () => {
  let talent;
  let audition;

  beforeEach(async () => {
    const model = await insertModel(server);
    talent = await server.signIn('talent', { modelId: model.id });
    audition = await insertAudition(server, { title: 'Assigned' });
    await insertAssignment(server, audition.id, model.id);
    await insertAssignment(server, audition.id, (await insertModel(server)).id);
  });

  test('lists only assigned auditions', async () => {
    await insertAudition(server, { title: 'Unassigned' });

    expect(await listTitles(talent)).toEqual(['Assigned']);
  });

  test('omits the other models’ assignments', async () => {
    const { body } = await talent.get(`/auditions/${audition.id}`).expect(200);

    expect(body.assignments).toMatchObject([{ modelId: talent.user.modelId }]);
  });

  test('returns 404 for an unassigned audition', async () => {
    const otherAudition = await insertAudition(server);

    await talent.get(`/auditions/${otherAudition.id}`).expect(404);
  });
});

test('GET /auditions refuses a visitor', async () => {
  await server.visitor.get('/auditions').expect(401);
});
