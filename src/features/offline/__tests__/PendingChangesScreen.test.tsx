import { act, screen } from '@testing-library/react-native';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const EDIT_ROUTE = 'PATCH /clients/neel';

async function renderQueuedEdit() {
  const app = await renderApp({ url: '/account/pending-changes', user: buildUser('staff') });
  await act(() =>
    app.services.offlineQueue.submit({
      request: { method: 'patch', path: '/clients/neel', body: { notes: 'Pays on time' } },
      label: 'Edit Studio Neel',
      recordIds: ['neel'],
      invalidates: [],
    }),
  );
  return app;
}

test('Send now removes a change that the server accepts', async () => {
  const { api } = await renderQueuedEdit();
  api.on(EDIT_ROUTE, { id: 'neel' });

  await pressButton('Send now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Send now without a connection says that the change is still waiting', async () => {
  const { device } = await renderQueuedEdit();

  await pressButton('Send now');

  expect(device.toast.show).toHaveBeenCalledWith('Still waiting. We’ll keep trying.');
});

test('a rejected change shows the reason and the entered values', async () => {
  const { api } = await renderQueuedEdit();
  api.on(EDIT_ROUTE, createProblem(404, 'This client no longer exists.'));

  await pressButton('Send now');

  expect(await screen.findByText('This client no longer exists.')).toBeOnTheScreen();
  expect(screen.getByText('Pays on time')).toBeOnTheScreen();
});
