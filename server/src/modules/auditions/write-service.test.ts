import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertAssignment, insertAudition } from '../../../test/factories/auditions.js';
import { insertModel } from '../../../test/factories/models.js';
import { deliverMails } from '../../../test/support/jobs.js';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer();
const AUDITION_INPUT = { title: 'Denim casting', startsAt: '2027-02-12T14:30', place: 'Bandra' };

let staff;
let model;
let talent;

beforeEach(async () => {
  staff = await server.signIn('staff');
  model = await insertModel(server);
  talent = await server.signIn('talent', { modelId: model.id });
});

describe('POST /auditions', () => {
  function postAudition(values = {}) {
    return staff.post('/auditions').send({ ...AUDITION_INPUT, ...values });
  }

  test('uses the agency’s time zone by default', async () => {
    const { body } = await postAudition().expect(201);

    expect(body).toMatchObject({
      startsAt: '2027-02-12T14:30:00+05:30',
      timeZoneAbbreviation: 'IST',
    });
  });

  test.each([
    ['2027-03-13T10:00', '2027-03-13T10:00:00-05:00'],
    ['2027-03-14T10:00', '2027-03-14T10:00:00-04:00'],
  ])('applies New York’s offset on %s', async (startsAt, expectedStartsAt) => {
    const { body } = await postAudition({ startsAt, timeZone: 'America/New_York' }).expect(201);

    expect(body.startsAt).toBe(expectedStartsAt);
  });

  test('refuses a time that a clock change skips', async () => {
    const { body } = await postAudition({
      startsAt: '2027-03-14T02:30',
      timeZone: 'America/New_York',
    });

    expect(body.errors).toMatchObject([{ field: 'startsAt' }]);
  });

  test('assigns each distinct model once', async () => {
    const otherModel = await insertModel(server, { displayName: 'Ira Menon' });

    const { body } = await postAudition({ modelIds: [model.id, otherModel.id, model.id] });

    expect(body.assignments).toMatchObject([
      { modelId: otherModel.id, response: 'pending' },
      { modelId: model.id, response: 'pending' },
    ]);
  });

  test('mails an assigned model the local time', async () => {
    await postAudition({ modelIds: [model.id] }).expect(201);

    expect(await deliverMails(server)).toMatchObject([
      {
        to: talent.user.email,
        subject: 'New audition: Denim casting',
        text: expect.stringContaining('Fri 12 Feb, 2:30 pm IST'),
      },
    ]);
  });

  test('sends no mail for an audition in the past', async () => {
    await postAudition({ startsAt: '2027-01-12T14:30', modelIds: [model.id] }).expect(201);

    expect(await deliverMails(server)).toEqual([]);
  });

  test('mails once for concurrent replays of an id', async () => {
    const values = { id: randomUUID(), modelIds: [model.id] };

    await Promise.all(Array.from({ length: 30 }, () => postAudition(values).expect(201)));

    expect(await deliverMails(server)).toHaveLength(1);
  });

  test('stores nothing when a model is unknown', async () => {
    await postAudition({ modelIds: [model.id, randomUUID()] }).expect(422);

    expect((await staff.get('/auditions')).body.items).toEqual([]);
  });

  test.each([
    ['title', ' '],
    ['place', ''],
    ['startsAt', '2027-02-31T10:00'],
    ['timeZone', 'Asia/Bombay'],
  ])('names the field when %s is %j', async (field, value) => {
    const { body } = await postAudition({ [field]: value }).expect(422);

    expect(body.errors[0].field).toBe(field);
  });

  test('refuses talent', async () => {
    await talent.post('/auditions').send(AUDITION_INPUT).expect(403);
  });
});

describe('with an attending model', () => {
  let audition;

  beforeEach(async () => {
    audition = await insertAudition(server);
    await insertAssignment(server, audition.id, model.id, { response: 'attending' });
  });

  function patchAudition(changes) {
    return staff.patch(`/auditions/${audition.id}`).send(changes).expect(200);
  }

  describe('PATCH /auditions/{id}', () => {
    test('accepts an empty body', async () => {
      const { body } = await patchAudition({});

      expect(body.startsAt).toBe('2027-02-03T11:00:00+05:30');
    });

    test('keeps the response when the brief changes', async () => {
      const { body } = await patchAudition({ brief: 'Walk' });

      expect(body).toMatchObject({ brief: 'Walk', assignments: [{ response: 'attending' }] });
    });

    test('resets the response when the time changes', async () => {
      const { body } = await patchAudition({ startsAt: '2027-02-04T11:00' });

      expect(body.assignments[0].response).toBe('pending');
    });

    test('keeps the wall-clock time when only the time zone changes', async () => {
      const { body } = await patchAudition({ timeZone: 'Asia/Dubai' });

      expect(body.startsAt).toBe('2027-02-03T11:00:00+04:00');
    });

    test.each([
      [{ startsAt: '2027-02-04T11:00' }, 'Audition moved'],
      [{ place: 'Juhu' }, 'Audition venue changed'],
    ])('mails once when %j is repeated', async (changes, heading) => {
      await patchAudition(changes);
      await patchAudition(changes);

      expect(await deliverMails(server)).toMatchObject([
        { subject: `${heading}: ${audition.title}` },
      ]);
    });

    test('returns 404 for an unknown audition', async () => {
      await staff.patch(`/auditions/${randomUUID()}`).send({}).expect(404);
    });
  });

  describe('DELETE /auditions/{id}', () => {
    function deleteAudition() {
      return staff.delete(`/auditions/${audition.id}`).expect(204);
    }

    test('removes the assignments too', async () => {
      await deleteAudition();

      expect((await talent.get('/assignments')).body.items).toEqual([]);
    });

    test('mails the cancellation once when repeated', async () => {
      await deleteAudition();
      await deleteAudition();

      expect(await deliverMails(server)).toMatchObject([
        { subject: `Audition cancelled: ${audition.title}` },
      ]);
    });

    test('does not mail a model who declined', async () => {
      const otherModel = await insertModel(server);
      await server.signIn('talent', { modelId: otherModel.id });
      await insertAssignment(server, audition.id, otherModel.id, { response: 'declined' });

      await deleteAudition();

      expect(await deliverMails(server)).toMatchObject([{ to: talent.user.email }]);
    });
  });
});
