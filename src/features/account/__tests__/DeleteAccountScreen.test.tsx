import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { createFakeDevice } from '@test/fakes/device';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const talent = buildUser('talent');

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
});

function renderDeletion({ device = createFakeDevice(), response = undefined } = {}) {
  return renderApp({
    url: '/account/delete',
    user: talent,
    device,
    routes: { 'DELETE /me': response },
  });
}

async function submitDeletion(answerLabel = 'Delete for good') {
  fireEvent.changeText(await screen.findByLabelText('Password'), 'monsoon-marigold');
  await pressButton('Delete my account');
  await pressButton(answerLabel);
}

async function deleteAccount() {
  await submitDeletion();
  await screen.findByText('Welcome back');
}

test('deletion erases the tokens', async () => {
  const { device } = await renderDeletion();

  await deleteAccount();

  expect(device.tokenStorage.tokens).toBeNull();
});

test('deletion clears cached records', async () => {
  const { services } = await renderDeletion();
  services.queryClient.setQueryData(['models', 'detail', 'meher'], { bio: 'Dancer' });

  await deleteAccount();

  expect(services.queryClient.getQueryData(['models', 'detail', 'meher'])).toBeUndefined();
});

test('deletion clears cached images', async () => {
  await renderDeletion();

  await deleteAccount();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});

test('deletion discards unsent writes', async () => {
  const { services } = await renderDeletion();
  const request = { method: 'patch', path: '/me', body: { remindersOn: false } };
  await act(() =>
    services.offlineQueue.submit({ request, label: 'Settings', recordIds: [], invalidates: [] }),
  );

  await deleteAccount();

  expect(services.offlineQueue.store.getState().entries).toEqual([]);
});

test('deletion removes only this account’s upload drafts', async () => {
  const failure = { message: 'Refused', isRefusal: true };
  const drafts = [
    { id: 'own', ownerId: talent.id, modelId: 'meher', kind: 'photo', failure },
    { id: 'other', ownerId: 'other-user', modelId: 'kabir', kind: 'photo', failure },
  ];
  await AsyncStorage.setItem(
    'chhavi.upload-drafts',
    JSON.stringify({ state: { drafts }, version: 1 }),
  );
  const device = createFakeDevice();
  for (const { id } of drafts) await device.draftFiles.saveFile(`${id}.jpg`, `file:///${id}.jpg`);
  await renderDeletion({ device });

  await deleteAccount();

  expect(await device.draftFiles.listFileNames()).toEqual(['other.jpg']);
});

test('deletion cancels reminders', async () => {
  const { device } = await renderDeletion();
  await device.notifications.schedule({ id: 'reminder' });

  await deleteAccount();

  await waitFor(() => expect(device.notifications.scheduled.size).toBe(0));
});

test('a wrong password keeps the session', async () => {
  const errors = [{ field: 'password', message: 'That isn’t your password' }];
  const { device } = await renderDeletion({ response: createProblem(422, 'Refused', { errors }) });

  await submitDeletion();

  expect(await screen.findByText('That isn’t your password')).toBeOnTheScreen();
  expect(device.tokenStorage.tokens).not.toBeNull();
});

test('declining the confirmation sends nothing', async () => {
  const { api } = await renderDeletion();

  await submitDeletion('Keep my account');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Delete my account' })).not.toBeBusy(),
  );
  expect(api.getRequests('DELETE /me')).toEqual([]);
});
