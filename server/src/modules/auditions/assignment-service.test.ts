import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertAssignment, insertAudition } from '../../../test/factories/auditions.js';
import { insertModel } from '../../../test/factories/models.js';
import { forceRace } from '../../../test/support/concurrency.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { MAX_ASSIGNMENT_COUNT } from './schemas.js';
import { assignments } from './table.js';

const server = useTestServer();

let staff;
let talent;
let audition;
let assignment;

beforeEach(async () => {
  const model = await insertModel(server);
  staff = await server.signIn('staff');
  talent = await server.signIn('talent', { modelId: model.id });
  // Starts within the access tokens' lifetime, so that tests can move the clock to it.
  audition = await insertAudition(server, { startsAt: new Date('2027-02-01T10:05:00+05:30') });
  assignment = await insertAssignment(server, audition.id, model.id);
});

async function readAssignments() {
  const { body } = await staff.get(`/auditions/${audition.id}`).expect(200);
  return body.assignments;
}

describe('GET /assignments', () => {
  test('gives talent nothing for another modelId', async () => {
    const otherModel = await insertModel(server);
    await insertAssignment(server, audition.id, otherModel.id);

    const { body } = await talent.get('/assignments').query({ modelId: otherModel.id }).expect(200);

    expect(body.items).toEqual([]);
  });

  test('filters by auditionId', async () => {
    await insertAssignment(server, (await insertAudition(server)).id, assignment.modelId);

    const { body } = await staff.get('/assignments').query({ auditionId: audition.id }).expect(200);

    expect(body.items).toMatchObject([{ id: assignment.id }]);
  });
});

describe('POST /assignments', () => {
  function assignModel(modelId, values = {}) {
    return staff.post('/assignments').send({ auditionId: audition.id, modelId, ...values });
  }

  test('mails only the new model, once, under concurrent requests', async () => {
    const newModel = await insertModel(server);
    const newTalent = await server.signIn('talent', { modelId: newModel.id });

    await Promise.all(Array.from({ length: 30 }, () => assignModel(newModel.id).expect(201)));

    expect(await deliverMails(server)).toMatchObject([{ to: newTalent.user.email }]);
  });

  test('enforces the limit under concurrent requests', async () => {
    const newModels = await Promise.all(
      Array.from({ length: MAX_ASSIGNMENT_COUNT + 5 }, () => insertModel(server)),
    );

    await forceRace(server, assignments, () =>
      Promise.all(newModels.map((model) => assignModel(model.id))),
    );

    expect(await readAssignments()).toHaveLength(MAX_ASSIGNMENT_COUNT);
  });

  test('refuses an unknown model', async () => {
    await assignModel(randomUUID()).expect(422);
  });

  test('refuses an unknown audition', async () => {
    await assignModel(assignment.modelId, { auditionId: randomUUID() }).expect(422);
  });

  test('refuses the id of another assignment', async () => {
    await assignModel((await insertModel(server)).id, { id: assignment.id }).expect(409);
  });
});

describe('PATCH /assignments/{id}', () => {
  function sendResponse(response, agent = talent) {
    return agent.patch(`/assignments/${assignment.id}`).send({ response });
  }

  test('lets talent change their answer until just before the start', async () => {
    await sendResponse('attending').expect(200);
    server.clock.setTime(new Date(audition.startsAt.getTime() - 1));

    await sendResponse('declined').expect(200);

    expect(await readAssignments()).toMatchObject([{ response: 'declined' }]);
  });

  test('refuses a new answer at the start', async () => {
    server.clock.setTime(audition.startsAt);

    await sendResponse('attending').expect(409);
  });

  test('accepts a replayed answer after the start', async () => {
    await sendResponse('attending').expect(200);
    server.clock.setTime(audition.startsAt);

    await sendResponse('attending').expect(200);
  });

  test('refuses pending from talent', async () => {
    await sendResponse('pending').expect(422);
  });

  test('returns 404 to another model', async () => {
    const otherTalent = await server.signIn('talent', { modelId: (await insertModel(server)).id });

    await sendResponse('declined', otherTalent).expect(404);
  });

  test('lets staff record an answer after the start', async () => {
    server.clock.setTime(audition.startsAt);

    await sendResponse('attending', staff).expect(200);

    expect(await readAssignments()).toMatchObject([{ response: 'attending' }]);
  });
});

describe('DELETE /assignments/{id}', () => {
  test('ends the model’s access to the audition', async () => {
    await staff.delete(`/assignments/${assignment.id}`).expect(204);

    await talent.get(`/auditions/${audition.id}`).expect(404);
  });

  test('mails the model once when repeated', async () => {
    await staff.delete(`/assignments/${assignment.id}`).expect(204);
    await staff.delete(`/assignments/${assignment.id}`).expect(204);

    expect(await deliverMails(server)).toMatchObject([{ to: talent.user.email }]);
  });

  test('refuses talent', async () => {
    await talent.delete(`/assignments/${assignment.id}`).expect(403);
  });
});
