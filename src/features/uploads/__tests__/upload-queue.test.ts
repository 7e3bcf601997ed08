import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildMedia } from '@test/factories/models';
import { buildSession, buildUser } from '@test/factories/users';
import { FakeApi } from '@test/fakes/api';
import { createFakeDevice } from '@test/fakes/device';
import { createAppServices } from '@/services/app-services';
import { createUploadQueue } from '../upload-queue';

const talent = buildUser('talent');
const staff = buildUser('staff');
const PHOTO = { kind: 'photo', uri: 'file:///photo', posterUri: null };
const VIDEO = { kind: 'video', uri: 'file:///video', posterUri: 'file:///poster' };

let device, queue, requests;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getDrafts = () => queue.draftStore.getState().drafts;

async function launchApp(user = talent) {
  const services = createAppServices(device, 'https://api.example.com');
  await services.session.start(buildSession(user));
  queue = createUploadQueue(services, jest.fn());
  await queue.resume();
  await flushPromises();
}

async function addDraft(media = PHOTO, ownerId = talent.id) {
  await queue.add({ ownerId, modelId: 'meher' }, media);
  await flushPromises();
}

async function respondToLastRequest(status, body = { status, detail: 'Reason' }) {
  requests.at(-1).respond(status, body);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  new FakeApi();
  device = createFakeDevice();
  requests = device.uploader.requests;
  await launchApp();
});
afterEach(() => jest.useRealTimers());

test('uploads one file at a time', async () => {
  await addDraft();
  await addDraft();
  expect(requests).toHaveLength(1);

  await respondToLastRequest(201, buildMedia('new'));

  expect(requests).toHaveLength(2);
});

test('sends a video with its poster', async () => {
  await addDraft(VIDEO);

  expect(requests[0].files).toMatchObject([
    { field: 'file', uri: 'file:///video' },
    { field: 'poster', uri: 'file:///poster' },
  ]);
});

test('deletes the draft and its files once the server has them', async () => {
  await addDraft(VIDEO);

  await respondToLastRequest(201, buildMedia('new'));

  expect(getDrafts()).toEqual([]);
  expect(await device.draftFiles.listFileNames()).toEqual([]);
});

test('after a restart mid-upload, resends the draft with the same idempotency key', async () => {
  await addDraft();

  await launchApp();

  const keys = requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([getDrafts()[0].id, getDrafts()[0].id]);
});

test.each([400, 429, 500, 503])('resumes a draft that failed with a %i', async (status) => {
  await addDraft();
  await respondToLastRequest(status);

  await queue.resume();
  await flushPromises();

  expect(requests).toHaveLength(2);
});

test('keeps a refused draft with its reason and does not resume it', async () => {
  await addDraft();
  await respondToLastRequest(422);

  await launchApp();

  expect(requests).toHaveLength(1);
  expect(getDrafts()[0].failure).toEqual({ message: 'Reason', isRefusal: true });
});

test('a refused draft does not block the next', async () => {
  await addDraft();
  await addDraft(VIDEO);

  await respondToLastRequest(422);

  expect(requests[1].fields.kind).toBe('video');
});

test('never sends a draft as another account', async () => {
  await addDraft();
  await respondToLastRequest(503);

  await launchApp(staff);

  expect(requests).toHaveLength(1);
  expect(getDrafts()).toHaveLength(1);
});

test('discarding a draft aborts its upload', async () => {
  await addDraft();

  await queue.discard(getDrafts()[0]);

  expect(requests[0].signal.aborted).toBe(true);
});

test('discarding an account’s drafts leaves another account’s', async () => {
  await addDraft(PHOTO, staff.id);
  await addDraft(VIDEO);

  await queue.discardAccountDrafts(talent.id);

  expect(getDrafts()).toMatchObject([{ ownerId: staff.id }]);
  expect([...device.draftFiles.files.values()]).toEqual([PHOTO.uri]);
});

test('refuses a draft whose file is missing', async () => {
  await addDraft();
  device.draftFiles.files.clear();

  await launchApp();

  expect(getDrafts()[0].failure.message).toBe(
    'This photo is no longer on the phone. Add it again.',
  );
});

test('deletes a file that has no draft at launch', async () => {
  await device.draftFiles.saveFile('orphan.jpg', 'file:///orphan');

  await launchApp();

  expect(await device.draftFiles.listFileNames()).toEqual([]);
});

test('still uploads when the stored list is corrupt', async () => {
  await AsyncStorage.setItem('chhavi.upload-drafts', '{');
  await launchApp();

  await addDraft();

  expect(requests).toHaveLength(1);
});
