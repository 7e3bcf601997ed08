import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { insertArticle } from './factories/articles.js';
import { insertAssignment, insertAudition } from './factories/auditions.js';
import { buildBookingInput, insertBooking } from './factories/bookings.js';
import { insertCheckIn } from './factories/check-ins.js';
import { buildClientInput, insertClient } from './factories/clients.js';
import { buildEnquiryInput, insertEnquiry } from './factories/enquiries.js';
import { insertMedia, insertModel } from './factories/models.js';
import { useTestServer } from './support/test-server.js';

const REPLAY_DELAY_MS = 60_000;

const server = useTestServer();
let modelId;
let staff;
let talent;

beforeEach(async () => {
  modelId = (await insertModel(server)).id;
  staff = await server.signIn('staff');
  talent = await server.signIn('talent', { modelId });
});

function insertCurrentBooking() {
  return insertBooking(server, { modelId, callTime: server.clock.now() });
}

function insertPendingMedia() {
  return insertMedia(server, modelId, { status: 'pending' });
}

async function insertAssignedAudition() {
  return insertAssignment(server, (await insertAudition(server)).id, modelId);
}

/** Every operation that the app's offline queue sends. `id` fills the path's parameter. */
const QUEUED_WRITES = {
  'POST /enquiries': async () => ({
    agent: server.visitor,
    headers: { 'X-Device-Id': randomUUID(), 'Idempotency-Key': randomUUID() },
    body: buildEnquiryInput([modelId]),
  }),
  'PATCH /enquiries/{id}': async () => ({
    id: (await insertEnquiry(server, [modelId])).id,
    body: { status: 'closed' },
  }),
  'POST /checkins': async () => ({
    agent: talent,
    body: {
      id: randomUUID(),
      bookingId: (await insertCurrentBooking()).id,
      at: server.clock.now().toISOString(),
    },
  }),
  'PATCH /checkins/{id}': async () => ({
    id: (await insertCheckIn(server, await insertCurrentBooking())).id,
    body: { reviewStatus: 'disputed' },
  }),
  'PATCH /me': async () => ({ agent: talent, body: { remindersOn: false } }),
  'POST /models': async () => ({
    body: { id: randomUUID(), displayName: 'Zoya Mirza', division: 'women', heightCm: 174 },
  }),
  'PATCH /models/{id}': async () => ({
    agent: talent,
    id: modelId,
    body: { bio: 'Dances Kathak.' },
  }),
  'PUT /models/{id}/media-order': async () => {
    const [first, second] = [
      await insertMedia(server, modelId),
      await insertMedia(server, modelId),
    ];
    return { id: modelId, body: { mediaIds: [second.id, first.id] } };
  },
  'POST /models/{id}/media-approvals': async () => ({
    id: modelId,
    body: { mediaIds: [(await insertPendingMedia()).id] },
  }),
  'PATCH /media/{id}': async () => ({
    id: (await insertPendingMedia()).id,
    body: { status: 'approved' },
  }),
  'DELETE /media/{id}': async () => ({ agent: talent, id: (await insertPendingMedia()).id }),
  'POST /clients': async () => ({ body: { ...buildClientInput(), id: randomUUID() } }),
  'PATCH /clients/{id}': async () => ({
    id: (await insertClient(server)).id,
    body: { notes: 'Pays on time' },
  }),
  'POST /bookings': async () => ({
    body: await buildBookingInput(server, { id: randomUUID(), modelId, status: 'confirmed' }),
  }),
  'PATCH /bookings/{id}': async () => ({
    id: (await insertBooking(server, { modelId })).id,
    body: { status: 'cancelled' },
  }),
  'POST /auditions': async () => ({
    body: {
      id: randomUUID(),
      title: 'Denim casting',
      startsAt: '2027-02-12T14:30',
      place: 'Bandra',
      modelIds: [modelId],
    },
  }),
  'PATCH /auditions/{id}': async () => ({
    id: (await insertAssignedAudition()).auditionId,
    body: { place: 'Juhu' },
  }),
  'DELETE /auditions/{id}': async () => ({ id: (await insertAssignedAudition()).auditionId }),
  'POST /assignments': async () => ({
    body: { auditionId: (await insertAudition(server)).id, modelId },
  }),
  'PATCH /assignments/{id}': async () => ({
    agent: talent,
    id: (await insertAssignedAudition()).id,
    body: { response: 'declined' },
  }),
  'DELETE /assignments/{id}': async () => ({ id: (await insertAssignedAudition()).id }),
  'POST /articles': async () => ({
    body: { id: randomUUID(), title: 'Monsoon notes', category: 'news' },
  }),
  'PATCH /articles/{id}': async () => ({
    id: (await insertArticle(server, { published: false })).id,
    body: { title: 'Monsoon notes', published: true },
  }),
  'DELETE /articles/{id}': async () => ({ id: (await insertArticle(server)).id }),
};

/** Every row of every table without its modification time, and the number of mails sent. */
async function captureState() {
  await server.runJobs();
  const pool = server.database.$client;
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const selections = tables.map(
    ({ tablename }) => `select to_jsonb(t) - 'updated_at' as row from "${tablename}" t`,
  );
  const { rows } = await pool.query(`${selections.join(' union all ')} order by row`);
  return { rows, mailCount: server.mailer.sentMails.length };
}

test.each(Object.entries(QUEUED_WRITES))(
  'a replay of %s succeeds and changes nothing',
  async (operation, prepareWrite) => {
    const [method, path] = operation.split(' ');
    const { agent = staff, id, headers = {}, body } = await prepareWrite();
    const sendWrite = () =>
      agent[method.toLowerCase()](path.replace('{id}', id)).set(headers).send(body);
    const initialState = await captureState();
    const response = await sendWrite();
    const expectedState = await captureState();
    expect(expectedState, response.text).not.toEqual(initialState);
    server.clock.advanceBy(REPLAY_DELAY_MS);

    await sendWrite().expect(response.status);

    expect(await captureState()).toEqual(expectedState);
  },
);
