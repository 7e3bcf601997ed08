import { fireEvent, screen } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

function renderTalentApp(url, modelValues = {}) {
  const routes = { 'GET /models/meher': buildModel(modelValues) };
  return renderApp({ url, user: buildUser('talent'), routes });
}

test('the Profile tab says when the profile is unpublished', async () => {
  await renderTalentApp('/talent/profile', { published: false });

  expect(await screen.findByText(/once the agency publishes it/)).toBeOnTheScreen();
});

test('the form omits the fields that only the agency may change', async () => {
  await renderTalentApp('/talent/edit-profile');

  expect(await screen.findByLabelText('Bio')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.queryByText('Division')).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('an invalid Instagram handle is refused inline while offline', async () => {
  const { api, services } = await renderTalentApp('/talent/edit-profile');
  fireEvent.changeText(await screen.findByLabelText('Instagram'), 'meher sethi');
  api.isOffline = true;

  await pressButton('Save changes');

  expect(await screen.findByText(/^Enter a handle like @name/)).toBeOnTheScreen();
  expect(services.offlineQueue.store.getState().entries).toEqual([]);
});

test('the form reopens with an edit that is waiting to send', async () => {
  await renderTalentApp('/talent/profile');
  fireEvent.press(await screen.findByText('Edit profile'));
  fireEvent.changeText(await screen.findByLabelText('City'), 'Goa');
  await pressButton('Save changes');

  fireEvent.press(await screen.findByText('Waiting to send'));

  expect(await screen.findByLabelText('City')).toHaveDisplayValue('Goa');
});
